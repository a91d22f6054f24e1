import {colors, keyColors} from '.';

const MIN_CONTRAST_RATIO = 4.5;

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...pair) => {
  const luminances = pair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

const TEXT_NAMES = [
  'text',
  'secondaryText',
  'blueText',
  'greenText',
  'redText',
  'amber',
];
const SURFACE_NAMES = [
  'background',
  'surface',
  'tile',
  'button',
  'control',
  'statusPill',
  'blueSurface',
  'greenSurface',
  'redSurface',
  'amberSurface',
];

test('every text colour has a contrast ratio of 4.5 on its backgrounds', () => {
  const pairs = [
    ...TEXT_NAMES.flatMap(text =>
      SURFACE_NAMES.map(surface => [colors[text], colors[surface]]),
    ),
    ...Object.values(keyColors).flatMap(({fill, status, label}) => [
      [status, fill],
      [label, fill],
    ]),
    [colors.text, colors.primaryButton],
    [colors.text, colors.redButton],
  ];

  expect(
    pairs.filter(pair => getContrastRatio(...pair) < MIN_CONTRAST_RATIO),
  ).toEqual([]);
});
