import {
  DialHalf,
  findSegmentAt,
  getCentreDiameter,
  getSegmentShape,
  isInsideCircle,
} from './dialGeometry';

const listCorners = path =>
  [...path.matchAll(/([\d.]+) ([\d.]+) [ALZ]/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));

describe.each([
  {diameter: 240, segmentCount: 4},
  {diameter: 366, segmentCount: 4},
  {diameter: 640, segmentCount: 6},
])('a dial of $diameter points with $segmentCount keys', dial => {
  const segments = Object.values(DialHalf).flatMap(half =>
    Array.from({length: dial.segmentCount}, (_, index) => ({half, index})),
  );

  test('a segment is hit at its label and just inside each drawn corner', () => {
    for (const segment of segments) {
      const {path, labelBounds} = getSegmentShape(dial, segment);
      const centre = {
        x: labelBounds.left + labelBounds.width / 2,
        y: labelBounds.top + labelBounds.height / 2,
      };
      const points = listCorners(path).map(({x, y}) => ({
        x: x + (centre.x - x) * 0.02,
        y: y + (centre.y - y) * 0.02,
      }));

      expect(
        [centre, ...points].map(point => findSegmentAt(dial, point)),
      ).toEqual(Array(5).fill(segment));
      expect(labelBounds.width).toBeGreaterThanOrEqual(44);
    }
  });

  test('the centre and the area outside the ring belong to no segment', () => {
    const radius = dial.diameter / 2;

    expect(findSegmentAt(dial, {x: radius, y: radius})).toBeNull();
    expect(findSegmentAt(dial, {x: 10, y: 10})).toBeNull();
  });

  test("a corner of the centre button's bounding square belongs to the ring", () => {
    const centreDiameter = getCentreDiameter(dial);
    const offset = (dial.diameter - centreDiameter) / 2;

    expect(isInsideCircle(centreDiameter, {x: 2, y: 2})).toBe(false);
    expect(findSegmentAt(dial, {x: offset + 2, y: offset + 2})).not.toBeNull();
  });
});
