import {ClosureReason} from '../../domain/closureReason';
import {useAudioStore} from '../../stores/audioStore';

const REACTIVATION_INTERVAL_MS = 1000;

/**
 * Holds the system's audio session while signed in and regains it after an interruption. The talk
 * and mixer services close talk and mute output while `isInterrupted` is set.
 */
export const createAudioSessionService = ({platform, talk, media}) => {
  const {appState, audioSession, crashReporter} = platform;
  /** `{isReactivating}`: one object per interruption, so that a late result cannot end a newer one. */
  let interruption = null;
  let retryTimer = null;
  let subscriptions = [];

  const setInterruption = nextInterruption => {
    clearTimeout(retryTimer);
    interruption = nextInterruption;
    useAudioStore.setState({isInterrupted: interruption !== null});
  };

  const scheduleReactivation = () => {
    retryTimer = setTimeout(reactivateSession, REACTIVATION_INTERVAL_MS);
  };

  const reactivateSession = async () => {
    const attempted = interruption;
    if (!attempted || attempted.isReactivating) {
      return;
    }
    clearTimeout(retryTimer);
    attempted.isReactivating = true;
    const isActive = await audioSession.reactivateSession().catch(() => false);
    attempted.isReactivating = false;
    if (attempted !== interruption) {
      return;
    }
    if (isActive) {
      setInterruption(null);
    } else {
      scheduleReactivation();
    }
  };

  // Not awaited by callers: it may wait for a permission prompt, which must not delay connecting.
  const startSession = () =>
    audioSession.start().catch(crashReporter.captureError);

  const eventHandlers = {
    interruptionBegan({isEndReported}) {
      setInterruption({isReactivating: false});
      // Where the system will report the end, a retry would cut off the assistant or the VoIP call.
      if (!isEndReported) {
        scheduleReactivation();
      }
    },

    interruptionEnded: reactivateSession,

    mediaReset() {
      talk.closeForSafety(ClosureReason.AUDIO_INTERRUPTED);
      // The audio unit is invalid, and libwebrtc replaces it only after every connection has closed.
      media.stop();
      audioSession.stop();
      startSession();
      media.start();
      media.reconnectMedia();
    },
  };

  return {
    start() {
      subscriptions = [
        audioSession.subscribe(event => eventHandlers[event.type]?.(event)),
        appState.subscribe(({isActive}) => isActive && reactivateSession()),
      ];
      startSession();
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      setInterruption(null);
      audioSession.stop();
    },
  };
};
