import {MAX_CONTROL_FONT_SCALE, createFontSize} from '../../theme';

// Font sizes relative to the width of a segment's text block.
const LABEL_SIZE_RATIO = 0.175;
const STATUS_SIZE_RATIO = 0.135;

/** Below the theme's minimum, and used only for text that a small dial would otherwise truncate. */
const MIN_FITTED_FONT_SIZE = 9;
const LINE_HEIGHT_RATIO = 1.22;

/** Advance widths of Inter Bold in em, by character class. The first match applies. */
const CHARACTER_WIDTHS = [
  [/[ Iijl.,:']/, 0.29],
  [/[frt1()/-]/, 0.45],
  [/[MWmw]/, 1],
  [/[EFLJ\p{Ll}]/u, 0.61],
  [/[BKPRSTZ\d]/, 0.67],
  [/[\p{Lu}\p{P}]/u, 0.76],
];
/** The width in em of any other character, such as an ideograph or an emoji. */
const DEFAULT_CHARACTER_WIDTH = 1.05;

const getCharacterWidth = character =>
  CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
  DEFAULT_CHARACTER_WIDTH;

/** Returns the font size at which `text` fills `width`. Text cannot be measured before layout. */
const estimateFittingSize = (text, width) =>
  width /
  [...text.trim()].reduce(
    (sum, character) => sum + getCharacterWidth(character),
    0,
  );

/** As `estimateFittingSize`, for the best break after a space or hyphen; 0 if `text` has none. */
const estimateTwoLineSize = (text, width) =>
  Math.max(
    0,
    ...[...text.matchAll(/[ -]/g)].map(({index}) =>
      Math.min(
        estimateFittingSize(text.slice(0, index + 1), width),
        estimateFittingSize(text.slice(index + 1), width),
      ),
    ),
  );

const clampValue = (value, min, max) => Math.max(min, Math.min(max, value));

const createTextProps = (fittingSize, preferredSize, width) => {
  const minSize = Math.max(MIN_FITTED_FONT_SIZE, width * STATUS_SIZE_RATIO);
  const fontSize = Math.floor(clampValue(fittingSize, minSize, preferredSize));
  // Independent of `fittingSize`, so that a change of text does not move the other lines.
  const lineHeight = Math.round(
    Math.max(minSize, preferredSize) * LINE_HEIGHT_RATIO,
  );
  return {
    maxFontSizeMultiplier: clampValue(
      fittingSize / fontSize,
      1,
      MAX_CONTROL_FONT_SCALE,
    ),
    style: {fontSize, lineHeight},
  };
};

/**
 * Returns the `Text` props `{labelProps, statusProps}` that fit a key's `label`, on one line or
 * two, and its `status` into a square of side `width`.
 */
export const fitSegmentText = ({label, status, width}) => {
  const oneLineSize = estimateFittingSize(label, width);
  const twoLineSize = estimateTwoLineSize(label, width);
  const isWrapped =
    oneLineSize < createFontSize(width * LABEL_SIZE_RATIO).fontSize &&
    twoLineSize > oneLineSize;
  // Three lines at the theme's minimum size would overflow a small segment.
  const getPreferredSize = ratio =>
    isWrapped ? width * ratio : createFontSize(width * ratio).fontSize;
  return {
    labelProps: {
      numberOfLines: isWrapped ? 2 : 1,
      ...createTextProps(
        isWrapped ? twoLineSize : oneLineSize,
        getPreferredSize(LABEL_SIZE_RATIO),
        width,
      ),
    },
    statusProps: createTextProps(
      estimateFittingSize(status, width),
      getPreferredSize(STATUS_SIZE_RATIO),
      width,
    ),
  };
};
