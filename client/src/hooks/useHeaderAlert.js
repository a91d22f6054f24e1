import {AudioRoute} from '../domain/audioRoute';
import {useAudioStore} from '../stores/audioStore';
import {SessionState, useSessionStore} from '../stores/sessionStore';
import {useServices} from './useServices';

/** Returns the props of the `AlertBanner` that explains why there is no audio, or null. */
export const useHeaderAlert = () => {
  const {audioRoute} = useServices();
  const isMediaBlocked = useSessionStore(session => session.isMediaBlocked);
  const isReconnecting = useSessionStore(
    session => session.state === SessionState.RECONNECTING,
  );
  const isInterrupted = useAudioStore(audio => audio.isInterrupted);
  const isOutputMuted = useAudioStore(audio => audio.isOutputMuted);

  if (isMediaBlocked) {
    return {
      testID: 'connection-banner',
      icon: 'lan-disconnect',
      title: 'Reconnecting audio',
      detail: 'The server’s media UDP port is not reachable',
    };
  }
  if (isReconnecting) {
    return {
      testID: 'connection-banner',
      icon: 'wifi-off',
      title: 'Reconnecting',
      detail: 'Your microphone is closed',
    };
  }
  if (isInterrupted) {
    return {
      testID: 'audio-banner',
      icon: 'phone-paused',
      title: 'Audio paused',
      detail: 'A call or another app is using the audio',
    };
  }
  if (isOutputMuted) {
    return {
      testID: 'audio-banner',
      icon: 'headphones-off',
      title: 'Sound muted',
      detail: 'Headset disconnected',
      actionLabel: 'Use speaker',
      onAction: () => audioRoute.selectRoute(AudioRoute.SPEAKER),
    };
  }
  return null;
};
