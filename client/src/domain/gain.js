import {REPLY_KEY_ID, SlotKind} from '@cuedial/protocol';
import {convertDbToGain} from './decibels';
import {getKeySettings} from './keySettings';
import {findKey, isOnlyProgramFeed} from './panelRules';

const RAMP_DOWN_MS = 30;
const RAMP_UP_MS = 80;

const getKeyGain = (keyId, panel, settings) => {
  if (keyId === REPLY_KEY_ID) {
    return 1;
  }
  const key = findKey(panel, keyId);
  const {listening, volume} = getKeySettings(settings, keyId);
  if (!key || !listening) {
    return 0;
  }
  return isOnlyProgramFeed(panel, key) ? 1 : volume;
};

/** Returns the linear gain of a slot of `media:slots`. `duckDb` is null unless program is ducked. */
export const getSlotGain = (slot, {panel, settings, duckDb}) => {
  if (slot.kind === SlotKind.IFB) {
    return 1;
  }
  const keyGain = Math.max(
    0,
    ...slot.keyIds.map(keyId => getKeyGain(keyId, panel, settings)),
  );
  return slot.kind === SlotKind.PROGRAM
    ? keyGain * settings.programLevel * convertDbToGain(duckDb ?? 0)
    : keyGain;
};

/** Returns the gain of a linear ramp at `nowMs`, and exactly `toGain` once the ramp has ended. */
export const getRampGain = ({fromGain, toGain, startedAtMs}, nowMs) => {
  const progress =
    (nowMs - startedAtMs) / (toGain < fromGain ? RAMP_DOWN_MS : RAMP_UP_MS);
  return progress >= 1 ? toGain : fromGain + (toGain - fromGain) * progress;
};
