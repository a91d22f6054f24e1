import {useAudioStore} from '../stores/audioStore';
import {selectIsOnline, useSessionStore} from '../stores/sessionStore';

/** Returns why no talk key can open, worded for the user, or null if talk is available. */
export const useTalkBlocker = () => {
  const isOnline = useSessionStore(selectIsOnline);
  const isDenied = useAudioStore(state => state.hasMicrophoneAccess === false);
  const isInterrupted = useAudioStore(state => state.isInterrupted);
  if (isDenied) {
    return 'Mic blocked';
  }
  if (isInterrupted) {
    return 'Audio paused';
  }
  return isOnline ? null : 'Offline';
};
