const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'protocol'].map(directory =>
    path.resolve(__dirname, '..', directory),
  ),
  // Babel inlines SENTRY_DSN, so a changed value must invalidate the transform cache.
  cacheVersion: `SENTRY_DSN=${process.env.SENTRY_DSN ?? ''}`,
});

module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
});
