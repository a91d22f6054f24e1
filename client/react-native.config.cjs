module.exports = {
  dependencies: {
    // On iOS it overwrites the audio-session category, which AudioSessionModule.m owns.
    'react-native-incall-manager': {platforms: {ios: null}},
    // iOS has no foreground service; its background audio mode needs no notification.
    '@notifee/react-native': {platforms: {ios: null}},
  },
};
