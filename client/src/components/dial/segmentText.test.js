import {DialHalf, getSegmentShape} from '../../domain/dialGeometry';
import {fitSegmentText} from './segmentText';

const fitText = (diameter, label, status = '') => {
  const {labelBounds} = getSegmentShape(
    {diameter, segmentCount: 4},
    {half: DialHalf.TALK, index: 0},
  );
  return fitSegmentText({label, status, width: labelBounds.width});
};

// The diameters are those of 568x320, 320x568 and 390x844 screens.
test.each([
  ['PROD', 232, 1, 11],
  ['REPORTER', 232, 1, 9],
  ['ALL TALENT', 232, 2, 9],
  ['MIX-MINUS', 232, 2, 9],
  ['REPORTER', 272, 1, 11],
  ['ALL TALENT', 272, 2, 10],
  ['REPORTER', 366, 1, 14],
  ['TRANSMISSIONCONTROL', 366, 1, 11],
])(
  '%s on a dial of %d points takes %d line(s) at size %d',
  (label, diameter, numberOfLines, fontSize) => {
    expect(fitText(diameter, label).labelProps).toMatchObject({
      numberOfLines,
      style: {fontSize},
    });
  },
);

test('the system font scale enlarges a label only while it fits', () => {
  const [shortScale, longScale] = ['PROD', 'REPORTER'].map(
    label => fitText(272, label).labelProps.maxFontSizeMultiplier,
  );

  expect(shortScale).toBe(1.3);
  expect(longScale).toBeLessThan(1.1);
});

test('a long status shrinks and keeps its line height', () => {
  const [emptyStyle, longStyle] = ['', 'Always on'].map(
    status => fitText(232, 'PROD', status).statusProps.style,
  );

  expect(longStyle.fontSize).toBeLessThan(emptyStyle.fontSize);
  expect(longStyle.lineHeight).toBe(emptyStyle.lineHeight);
});
