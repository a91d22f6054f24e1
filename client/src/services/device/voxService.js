import {SILENCE_DB, convertGainToDb} from '../../domain/decibels';
import {hasManualInput} from '../../domain/talkState';
import {
  CLOSED_VOX_GATE,
  applyInputLevel,
  getRemainingHangMs,
} from '../../domain/vox';
import {useAudioStore} from '../../stores/audioStore';
import {updateSettings, useSettingsStore} from '../../stores/settingsStore';
import {useTalkStore} from '../../stores/talkStore';
import {startPolling} from '../startPolling';

/** libwebrtc updates the level every 110 ms. */
const POLL_INTERVAL_MS = 60;

/** Speech on a held or latched key is not detected, so its hang time cannot open the armed keys. */
const isDetecting = () => {
  const talkState = useTalkStore.getState();
  return (
    useSettingsStore.getState().vadEnabled &&
    !talkState.isVoxSuspended &&
    !hasManualInput(talkState)
  );
};

/** Polls the input level while VOX or a meter needs it, and reports voice activity to `talk`. */
export const createVoxService = ({platform, talk, media}) => {
  let gate = CLOSED_VOX_GATE;
  let hangTimer = null;
  let stopPolling = null;
  let observerCount = 0;
  let isAppActive = true;
  let subscriptions = [];

  const isMeterVisible = () => observerCount > 0 && isAppActive;

  // A timer closes the gate, so that it closes even if the level source stops answering.
  const reportVoiceActivity = () => {
    const remainingMs = getRemainingHangMs(gate, performance.now());
    const isActive = remainingMs > 0;
    clearTimeout(hangTimer);
    if (isActive) {
      hangTimer = setTimeout(reportVoiceActivity, remainingMs);
    }
    if (isActive !== useTalkStore.getState().isVoiceActive) {
      talk.setVoiceActive(isActive);
    }
  };

  const handleLevel = level => {
    const levelDb = convertGainToDb(level);
    if (isDetecting()) {
      const {vadThresholdDb, vadHangMs} = useSettingsStore.getState();
      gate = applyInputLevel(gate, {
        levelDb,
        thresholdDb: vadThresholdDb,
        hangMs: vadHangMs,
        nowMs: performance.now(),
      });
      reportVoiceActivity();
    }
    if (isMeterVisible()) {
      useAudioStore.setState({inputLevelDb: levelDb});
    }
  };

  const updateDetector = () => {
    const isStarted = subscriptions.length > 0;
    const shouldDetect = isStarted && isDetecting();
    if (shouldDetect || (isStarted && isMeterVisible())) {
      stopPolling ??= startPolling({
        readValue: media.getInputLevel,
        onValue: handleLevel,
        intervalMs: POLL_INTERVAL_MS,
        fallbackValue: 0,
      });
    } else if (stopPolling) {
      stopPolling();
      stopPolling = null;
      useAudioStore.setState({inputLevelDb: SILENCE_DB});
    }
    if (!shouldDetect) {
      gate = CLOSED_VOX_GATE;
      reportVoiceActivity();
    }
  };

  return {
    setEnabled(isEnabled) {
      updateSettings({vadEnabled: isEnabled});
      if (isEnabled) {
        talk.resumeVox();
      }
    },

    setThreshold: thresholdDb => updateSettings({vadThresholdDb: thresholdDb}),

    /** Keeps `inputLevelDb` current until the returned function is called. */
    observeInputLevel() {
      observerCount += 1;
      updateDetector();
      return () => {
        observerCount -= 1;
        updateDetector();
      };
    },

    start() {
      isAppActive = true;
      subscriptions = [
        useSettingsStore.subscribe(updateDetector),
        useTalkStore.subscribe(updateDetector),
        platform.appState.subscribe(({isActive}) => {
          isAppActive = isActive;
          updateDetector();
        }),
      ];
      updateDetector();
    },

    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      updateDetector();
    },
  };
};
