import {useAudioStore} from '../../stores/audioStore';

/** Owns the microphone permission and track. No other module enables the track. */
export const createMicrophoneService = ({platform}) => {
  const {appState, crashReporter, permissions, webrtc} = platform;
  let track = null;
  let isStarted = false;
  let pendingUpdate = Promise.resolve();
  let unsubscribeAppState = null;

  const setOpen = isOpen => {
    if (track) {
      track.enabled = isOpen;
    }
  };

  const closeTrack = () => {
    if (track) {
      setOpen(false);
      webrtc.closeMicrophone(track);
      track = null;
    }
  };

  const applyPermission = async () => {
    let isGranted = false;
    try {
      isGranted = isStarted && (await permissions.checkMicrophone());
      if (isGranted) {
        track ??= await webrtc.openMicrophone();
      }
    } catch (error) {
      crashReporter.captureError(error);
    }
    if (!isGranted || !isStarted) {
      closeTrack();
    }
    if (isStarted) {
      useAudioStore.setState({hasMicrophoneAccess: track !== null});
    }
  };

  const updateAccess = () =>
    (pendingUpdate = pendingUpdate.then(applyPermission));

  return {
    setOpen,
    getTrack: () => track,
    openSettings: () => permissions.openSettings(),

    async start() {
      isStarted = true;
      // The user grants access in the system settings and then returns to the app.
      unsubscribeAppState = appState.subscribe(
        ({isActive}) => isActive && updateAccess(),
      );
      await updateAccess();
      if (!track) {
        // Not awaited: listening starts while the system prompt is still open.
        permissions
          .requestMicrophone()
          .then(updateAccess, crashReporter.captureError);
      }
    },

    stop() {
      isStarted = false;
      unsubscribeAppState();
      closeTrack();
      useAudioStore.setState({hasMicrophoneAccess: null});
    },
  };
};
