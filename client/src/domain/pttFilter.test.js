import fc from 'fast-check';
import {
  ButtonEdge,
  DISCONNECTED_FILTER,
  applyButtonEdge,
  createConnectedFilter,
  getPressDelayMs,
} from './pttFilter';

const {PRESS, RELEASE} = ButtonEdge;
const PROPERTY_OPTIONS = {seed: 50, numRuns: 300};

const notifications = fc.array(
  fc.record({
    elapsedMs: fc.oneof(fc.nat(200), fc.constantFrom(0, 49, 50, 499, 500)),
    edge: fc.constantFrom(PRESS, RELEASE, null),
  }),
  {maxLength: 30, size: 'max'},
);

/** Returns `{edge, timeMs, isPressed}` after each notification. */
const runFilter = (initialFilter, sequence) => {
  let filter = initialFilter;
  let timeMs = 0;
  return sequence.map(({elapsedMs, edge}) => {
    timeMs += elapsedMs;
    filter = applyButtonEdge(filter, edge, timeMs);
    return {edge, timeMs, isPressed: getPressDelayMs(filter, timeMs) === 0};
  });
};

test('a press counts exactly if it began 500 ms after connecting, lasted 50 ms and was not released', () => {
  fc.assert(
    fc.property(notifications, sequence => {
      runFilter(createConnectedFilter(0), sequence).forEach(
        ({timeMs, isPressed}, index, steps) => {
          const history = steps.slice(0, index + 1);
          const sinceRelease = history.slice(
            history.findLastIndex(({edge}) => edge === RELEASE) + 1,
          );
          expect(isPressed).toBe(
            sinceRelease.some(
              step =>
                step.edge === PRESS &&
                step.timeMs >= 500 &&
                timeMs - step.timeMs >= 50,
            ),
          );
        },
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a disconnected button is never pressed', () => {
  fc.assert(
    fc.property(notifications, sequence => {
      expect(
        runFilter(DISCONNECTED_FILTER, sequence).some(step => step.isPressed),
      ).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});
