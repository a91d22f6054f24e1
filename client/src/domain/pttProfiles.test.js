import {findPttProfile} from './pttProfiles';

const findProfile = (serviceUuid, characteristicUuid) =>
  findPttProfile([{serviceUuid, characteristicUuid}]);

const serialProfile = findProfile('ffe0', 'ffe1');
const ainaProfile = findProfile(
  '127face1-cb21-11e5-93d0-0002a5d5c51b',
  '127fbeef-cb21-11e5-93d0-0002a5d5c51b',
);

test('a 128-bit UUID matches its short form', () => {
  expect(
    findProfile(
      '0000ffe0-0000-1000-8000-00805f9b34fb',
      '0000ffe1-0000-1000-8000-00805f9b34fb',
    ),
  ).toMatchObject({serviceUuid: 'FFE0'});
});

test('both the service and the characteristic must match', () => {
  expect(findProfile('ffe0', '2a19')).toBeUndefined();
  expect(findProfile('180f', 'ffe1')).toBeUndefined();
});

test.each([
  [[1], 'press'],
  [[0], 'release'],
  [[0x41, 0x54], 'release'],
  [[], 'release'],
])('the FFE1 payload %j is a %s', (bytes, expectedEdge) => {
  expect(serialProfile.decodeEdge(bytes, [])).toBe(expectedEdge);
});

test.each([
  [[0x01], [], 'press'],
  [[0x81], [0x80], 'press'],
  [[0x81], [0x01], null],
  [[0x80], [0x81], 'release'],
  [[0x02], [0x00], 'release'],
])(
  'the AINA payload %j after %j is %s',
  (bytes, previousBytes, expectedEdge) => {
    expect(ainaProfile.decodeEdge(bytes, previousBytes)).toBe(expectedEdge);
  },
);
