import {convertGainToDb, getMeterPosition} from '../../domain/decibels';
import {useLevelStore} from '../../stores/levelStore';
import {resetStore} from '../../stores/resetStore';
import {startPolling} from '../startPolling';

const POLL_INTERVAL_MS = 100;

const publishLevels = slotLevels => {
  const levelByKeyId = {};
  for (const {keyIds, level} of slotLevels) {
    const position = getMeterPosition(convertGainToDb(level));
    for (const keyId of keyIds) {
      levelByKeyId[keyId] = Math.max(levelByKeyId[keyId] ?? 0, position);
    }
  }
  useLevelStore.setState({levelByKeyId});
};

/** Measures the received audio of each key, but only while a meter is on screen. */
export const createMeterService = ({platform, mixer}) => {
  let observerCount = 0;
  let isAppActive = true;
  let stopPolling = null;
  let unsubscribeAppState = null;

  const updatePolling = () => {
    if (observerCount > 0 && isAppActive) {
      stopPolling ??= startPolling({
        intervalMs: POLL_INTERVAL_MS,
        readValue: mixer.readSlotLevels,
        fallbackValue: [],
        onValue: publishLevels,
      });
    } else if (stopPolling) {
      stopPolling();
      stopPolling = null;
      resetStore(useLevelStore);
    }
  };

  return {
    /** Keeps the level store current until the returned function is called. */
    observeLevels() {
      observerCount += 1;
      updatePolling();
      return () => {
        observerCount -= 1;
        updatePolling();
      };
    },

    start() {
      isAppActive = true;
      updatePolling();
      unsubscribeAppState = platform.appState.subscribe(({isActive}) => {
        isAppActive = isActive;
        updatePolling();
      });
    },

    stop: () => unsubscribeAppState(),
  };
};
