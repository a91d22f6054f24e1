import {formatTimeOrDay} from './timeFormat';

test.each([
  ['2027-01-03T00:05', '00:05'],
  ['2027-01-02T23:59', 'Yesterday'],
  ['2027-01-01T18:00', '1 Jan'],
  ['2026-12-31T18:00', '31 Dec 2026'],
])('%s is shown as %s', (timestamp, expected) => {
  expect(formatTimeOrDay(timestamp, '2027-01-03T00:10')).toBe(expected);
});
