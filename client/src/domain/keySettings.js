import {LIMITS, serializeTargets} from '@cuedial/protocol';
import {countProgramFeeds, isOnlyProgramFeed} from './panelRules';

const DEFAULT_KEY_SETTINGS = Object.freeze({
  armed: false,
  listening: true,
  volume: 1,
});

/** Returns `{armed, listening, volume}`, as the same object until the key's settings change. */
export const getKeySettings = (settings, keyId) =>
  settings.keySettings[keyId] ?? DEFAULT_KEY_SETTINGS;

/** Returns the value that the volume slider of `key` shows. */
export const getSliderVolume = (settings, panel, key) =>
  isOnlyProgramFeed(panel, key)
    ? settings.programLevel
    : getKeySettings(settings, key.id).volume;

export const getArmedKeys = (settings, panel) =>
  panel.keys.filter(
    key => key.canTalk && getKeySettings(settings, key.id).armed,
  );

export const getListeningKeys = (settings, panel) =>
  panel.keys.filter(
    key => key.canListen && getKeySettings(settings, key.id).listening,
  );

export const exceedsFeedLimit = keys =>
  countProgramFeeds(keys) > LIMITS.maxProgramFeedsHeard;

/**
 * Returns the `keySettings` for a newly loaded `panel`. Keys keep their settings by id. A key is
 * disarmed if its targets changed, even while the app was closed, and program feeds past the limit
 * are switched off.
 */
export const reconcileKeySettings = (settings, panel) => {
  const isKnownKey = key => key.id in settings.keySettings;
  // Known keys come first, so that an added feed never displaces one that is playing.
  const orderedKeys = [
    ...panel.keys.filter(isKnownKey),
    ...panel.keys.filter(key => !isKnownKey(key)),
  ];
  const listeningKeys = [];
  const keySettings = {};
  for (const key of orderedKeys) {
    const previous = getKeySettings(settings, key.id);
    const targets = serializeTargets(key);
    const listening =
      previous.listening && !exceedsFeedLimit([...listeningKeys, key]);
    if (listening && key.canListen) {
      listeningKeys.push(key);
    }
    const armed = previous.armed && key.canTalk && previous.targets === targets;
    keySettings[key.id] = {armed, listening, volume: previous.volume, targets};
  }
  return keySettings;
};
