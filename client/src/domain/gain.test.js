import {REPLY_KEY_ID, SlotKind} from '@cuedial/protocol';
import {
  createKey,
  createPanel,
  createProgramKey,
} from '../../testing/panelFixtures';
import {getRampGain, getSlotGain} from './gain';

const KEYS = [
  createKey('PROD'),
  createKey('CAMS'),
  createKey('OFF'),
  createProgramKey('PGM'),
];
const CONTEXT = {
  panel: createPanel(KEYS),
  duckDb: null,
  settings: {
    programLevel: 0.8,
    keySettings: {
      PROD: {listening: true, volume: 0.3},
      CAMS: {listening: true, volume: 0.6},
      OFF: {listening: false, volume: 1},
      PGM: {listening: true, volume: 0.5},
    },
  },
};
const PROGRAM_SLOT = {kind: SlotKind.PROGRAM, keyIds: ['PGM']};

test.each([
  [SlotKind.PARTYLINE, ['PROD', 'CAMS', 'OFF'], 0.6],
  [SlotKind.PARTYLINE, ['REMOVED'], 0],
  [SlotKind.DIRECT, ['OFF'], 0],
  [SlotKind.DIRECT, [REPLY_KEY_ID], 1],
  [SlotKind.IFB, ['OFF'], 1],
  [null, [], 0],
])('a %s slot on %j has gain %d, ducked or not', (kind, keyIds, expected) => {
  expect(getSlotGain({kind, keyIds}, CONTEXT)).toBe(expected);
  expect(getSlotGain({kind, keyIds}, {...CONTEXT, duckDb: -15})).toBe(expected);
});

test('program gain is programLevel, times the duck depth while ducked', () => {
  expect(getSlotGain(PROGRAM_SLOT, CONTEXT)).toBe(0.8);
  expect(getSlotGain(PROGRAM_SLOT, {...CONTEXT, duckDb: -20})).toBeCloseTo(
    0.08,
    6,
  );
});

test("a program key's own volume applies only on a panel with several feeds", () => {
  const panel = createPanel([...KEYS, createProgramKey('MIX')]);
  expect(getSlotGain(PROGRAM_SLOT, {...CONTEXT, panel})).toBe(0.4);
});

test('a ramp depends on elapsed time and ends exactly at its target', () => {
  const ramp = {fromGain: 0.8, toGain: 0.2, startedAtMs: 1000};
  expect(getRampGain(ramp, 1000)).toBe(0.8);
  expect(getRampGain(ramp, 1010)).toBeGreaterThan(0.2);
  expect(getRampGain(ramp, 1010)).toBeLessThan(0.8);
  expect(getRampGain(ramp, 1500)).toBe(0.2);
});
