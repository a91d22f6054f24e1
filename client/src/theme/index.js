/**
 * Accent colours come in three roles: `blue` for outlines and icons, `blueSurface` for the tinted
 * fill behind them, and `blueText` for text, which needs a contrast ratio of 4.5.
 */
export const colors = Object.freeze({
  background: '#000000',
  inert: '#111111',
  surface: '#1a1a1a',
  tile: '#222222',
  button: '#2b2b2b',
  control: '#3a3a3a',
  border: '#444444',
  statusPill: '#1c2733',

  text: '#ffffff',
  secondaryText: '#b0b0b0',
  inertText: '#8a8a8a',

  blue: '#3b82f6',
  blueSurface: '#1e2f4d',
  blueText: '#93c5fd',
  // White text on `blue` has a contrast ratio of only 3.7.
  primaryButton: '#2563eb',

  green: '#4caf50',
  greenSurface: '#1f3d1f',
  greenBorder: '#2f6b32',
  greenText: '#7ee787',

  red: '#dc3545',
  redSurface: '#451a1f',
  redButton: '#8f222d',
  redText: '#ff8a94',

  amber: '#ffc107',
  amberSurface: '#4a3900',
});

export const spacing = Object.freeze({
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
});

export const radii = Object.freeze({sm: 8, md: 12, lg: 16, pill: 999});

export const sizes = Object.freeze({
  touchTarget: 44,
  headerHeight: 56,
  maxContentWidth: 720,
});

export const opacities = Object.freeze({pressed: 0.65, disabled: 0.5});

const createTextStyle = (fontSize, lineHeight, fontWeight) => ({
  fontFamily: 'Inter',
  fontSize,
  lineHeight,
  fontWeight,
});

export const typography = Object.freeze({
  display: createTextStyle(26, 32, '700'),
  title: createTextStyle(18, 22, '700'),
  heading: createTextStyle(15, 20, '700'),
  body: createTextStyle(15, 21, '400'),
  bodyStrong: createTextStyle(15, 21, '600'),
  detail: createTextStyle(13, 18, '400'),
  detailStrong: createTextStyle(13, 18, '600'),
  caption: createTextStyle(12, 16, '400'),
  captionStrong: createTextStyle(12, 16, '600'),
});

const MIN_FONT_SIZE = 11;

/** Returns the size style of text that scales with its control. */
export const createFontSize = size => {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.floor(size));
  return {fontSize, lineHeight: Math.round(fontSize * 1.25)};
};

/** Largest system font scale for text inside a control whose size is fixed. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

const createKeyColors = (fill, border, status, label = colors.text) => ({
  fill,
  border,
  status,
  label,
});

/** The colours of a key surface and its text, by `KeyTone`. */
export const keyColors = Object.freeze({
  idle: createKeyColors(colors.button, colors.border, colors.secondaryText),
  inert: createKeyColors(
    colors.inert,
    colors.button,
    colors.inertText,
    colors.inertText,
  ),
  muted: createKeyColors(
    colors.surface,
    colors.border,
    colors.secondaryText,
    colors.secondaryText,
  ),
  armed: createKeyColors(colors.blueSurface, colors.blue, colors.blueText),
  live: createKeyColors(colors.red, colors.redText, colors.text),
  liveSecondary: createKeyColors(colors.redSurface, colors.red, colors.redText),
  listening: createKeyColors(
    colors.greenSurface,
    colors.greenBorder,
    colors.secondaryText,
  ),
  tally: createKeyColors(
    colors.greenSurface,
    colors.greenText,
    colors.greenText,
  ),
  alert: createKeyColors(colors.amberSurface, colors.amber, colors.amber),
});
