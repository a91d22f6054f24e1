import fc from 'fast-check';
import {
  CLOSED_VOX_GATE,
  MAX_VOX_THRESHOLD_DB,
  MIN_VOX_THRESHOLD_DB,
  applyInputLevel,
  getRemainingHangMs,
} from './vox';

test('the gate is open exactly while a sample above the threshold is within the hang time', () => {
  const samples = fc.array(
    fc.record({
      elapsedMs: fc.nat(500),
      levelDb: fc.integer({min: -100, max: 0}),
    }),
    {maxLength: 40, size: 'max'},
  );
  const settings = fc.record({
    thresholdDb: fc.integer({
      min: MIN_VOX_THRESHOLD_DB,
      max: MAX_VOX_THRESHOLD_DB,
    }),
    hangMs: fc.integer({min: 1, max: 2000}),
  });

  fc.assert(
    fc.property(samples, settings, (sequence, {thresholdDb, hangMs}) => {
      const history = [];
      let gate = CLOSED_VOX_GATE;
      let nowMs = 0;
      for (const {elapsedMs, levelDb} of sequence) {
        nowMs += elapsedMs;
        history.push({levelDb, timeMs: nowMs});
        gate = applyInputLevel(gate, {levelDb, thresholdDb, hangMs, nowMs});
        expect(getRemainingHangMs(gate, nowMs) > 0).toBe(
          history.some(
            sample =>
              sample.levelDb > thresholdDb && nowMs - sample.timeMs < hangMs,
          ),
        );
      }
    }),
    {seed: 9, numRuns: 200},
  );
});

test.each([-35, NaN, undefined])(
  'a level of %s does not open the gate at -35 dB',
  levelDb => {
    const gate = applyInputLevel(CLOSED_VOX_GATE, {
      levelDb,
      thresholdDb: -35,
      hangMs: 800,
      nowMs: 0,
    });
    expect(getRemainingHangMs(gate, 0)).toBe(0);
  },
);
