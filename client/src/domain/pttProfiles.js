import {ButtonEdge} from './pttFilter';

const BLUETOOTH_BASE_UUID_PATTERN = /^0000(.{4})-0000-1000-8000-00805F9B34FB$/;
const AINA_TALK_BIT = 0x01;

/** `decodeEdge(bytes, previousBytes)` reads any payload that it does not know as a release. */
const PROFILES = [
  // PTT-Z, Pryme and other Zello-type buttons.
  {
    serviceUuid: 'FFE0',
    characteristicUuid: 'FFE1',
    decodeEdge: ([value]) =>
      value === 1 ? ButtonEdge.PRESS : ButtonEdge.RELEASE,
  },
  // AINA repeats its whole button mask with each heartbeat (bit 0x80) and each other button.
  {
    serviceUuid: '127FACE1-CB21-11E5-93D0-0002A5D5C51B',
    characteristicUuid: '127FBEEF-CB21-11E5-93D0-0002A5D5C51B',
    decodeEdge: ([mask], [previousMask]) => {
      if (!(mask & AINA_TALK_BIT)) {
        return ButtonEdge.RELEASE;
      }
      return previousMask & AINA_TALK_BIT ? null : ButtonEdge.PRESS;
    },
  },
];

export const PTT_SERVICE_UUIDS = PROFILES.map(({serviceUuid}) => serviceUuid);

/** The platforms differ in letter case and in whether they shorten a 16-bit UUID. */
const normalizeUuid = uuid =>
  uuid.toUpperCase().replace(BLUETOOTH_BASE_UUID_PATTERN, '$1');

/** Returns the profile that matches one of a device's characteristics, if any does. */
export function findPttProfile(characteristics) {
  return PROFILES.find(profile =>
    characteristics.some(
      ({serviceUuid, characteristicUuid}) =>
        normalizeUuid(serviceUuid) === profile.serviceUuid &&
        normalizeUuid(characteristicUuid) === profile.characteristicUuid,
    ),
  );
}
