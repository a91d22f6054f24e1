/**
 * A dial is `{diameter, segmentCount}`, with `segmentCount` segments in each half. A segment is
 * `{half, index}`; indexes run from left to right in both halves. Coordinates are in points from
 * the top left corner of the dial's bounding square.
 */
export const DialHalf = Object.freeze({TALK: 'talk', LISTEN: 'listen'});

const CENTRE_RADIUS_RATIO = 0.43;
const INNER_RADIUS_RATIO = 0.475;
const SEGMENT_GAP = 6;
const HALF_GAP = 12;

export const SEGMENT_STROKE_WIDTH = 2;

const getRadii = ({diameter}) => ({
  innerRadius: (diameter / 2) * INNER_RADIUS_RATIO,
  outerRadius: diameter / 2 - SEGMENT_STROKE_WIDTH,
});

/** `angle` runs from 0 at the left of the dial to π at its right, through `half`. */
const getPoint = ({diameter}, half, radius, angle) => ({
  x: diameter / 2 - radius * Math.cos(angle),
  y:
    diameter / 2 + radius * Math.sin(angle) * (half === DialHalf.TALK ? -1 : 1),
});

export const getCentreDiameter = ({diameter}) =>
  Math.round(diameter * CENTRE_RADIUS_RATIO);

/** Whether `point` is in the circle inscribed in a square of side `diameter`. */
export const isInsideCircle = (diameter, {x, y}) =>
  Math.hypot(x - diameter / 2, y - diameter / 2) <= diameter / 2;

/** Returns the segment at `point`, or null outside the ring. A gap belongs to the nearer segment. */
export const findSegmentAt = (dial, point) => {
  const {innerRadius, outerRadius} = getRadii(dial);
  const offsetX = point.x - dial.diameter / 2;
  const offsetY = point.y - dial.diameter / 2;
  const radius = Math.hypot(offsetX, offsetY);
  if (radius < innerRadius || radius > outerRadius) {
    return null;
  }
  const angle = Math.atan2(Math.abs(offsetY), -offsetX);
  return {
    half: offsetY < 0 ? DialHalf.TALK : DialHalf.LISTEN,
    index: Math.min(
      dial.segmentCount - 1,
      Math.floor((angle / Math.PI) * dial.segmentCount),
    ),
  };
};

/** Returns the ends of the segment's arc at `radius`, inset so that gaps have a constant width. */
const getArcEnds = (dial, {half, index}, radius) =>
  [index, index + 1].map(edgeIndex => {
    const gap = edgeIndex % dial.segmentCount === 0 ? HALF_GAP : SEGMENT_GAP;
    const inset = Math.asin(gap / 2 / radius) * (edgeIndex === index ? 1 : -1);
    const angle = (Math.PI * edgeIndex) / dial.segmentCount + inset;
    return getPoint(dial, half, radius, angle);
  });

// With an even `segmentCount` no arc crosses an axis, so the corners bound the whole segment.
const getBounds = corners => {
  const xs = corners.map(({x}) => x);
  const ys = corners.map(({y}) => y);
  const left = Math.floor(Math.min(...xs)) - SEGMENT_STROKE_WIDTH;
  const top = Math.floor(Math.min(...ys)) - SEGMENT_STROKE_WIDTH;
  return {
    left,
    top,
    width: Math.ceil(Math.max(...xs)) + SEGMENT_STROKE_WIDTH - left,
    height: Math.ceil(Math.max(...ys)) + SEGMENT_STROKE_WIDTH - top,
  };
};

const getLabelBounds = (dial, {half, index}) => {
  const {innerRadius, outerRadius} = getRadii(dial);
  const radius = innerRadius + (outerRadius - innerRadius) * 0.52;
  const sweep = Math.PI / dial.segmentCount;
  const {x, y} = getPoint(dial, half, radius, sweep * (index + 0.5));
  const side = 0.9 * Math.min(outerRadius - innerRadius, radius * sweep);
  return {left: x - side / 2, top: y - side / 2, width: side, height: side};
};

/** Returns the segment's SVG `path`, its `bounds`, and `labelBounds`, the square for its text. */
export const getSegmentShape = (dial, segment) => {
  const {innerRadius, outerRadius} = getRadii(dial);
  const [outerStart, outerEnd] = getArcEnds(dial, segment, outerRadius);
  const [innerStart, innerEnd] = getArcEnds(dial, segment, innerRadius);
  const sweepFlag = segment.half === DialHalf.TALK ? 1 : 0;
  return {
    path: [
      `M ${outerStart.x} ${outerStart.y}`,
      `A ${outerRadius} ${outerRadius} 0 0 ${sweepFlag} ${outerEnd.x} ${outerEnd.y}`,
      `L ${innerEnd.x} ${innerEnd.y}`,
      `A ${innerRadius} ${innerRadius} 0 0 ${1 - sweepFlag} ${innerStart.x} ${innerStart.y}`,
      'Z',
    ].join(' '),
    bounds: getBounds([outerStart, outerEnd, innerStart, innerEnd]),
    labelBounds: getLabelBounds(dial, segment),
  };
};
