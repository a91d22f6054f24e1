// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {createNativePlatform} from './src/platform/createNativePlatform';

// Babel replaces process.env.SENTRY_DSN with its value at build time.
const platform = createNativePlatform({sentryDsn: process.env.SENTRY_DSN});

const Root = () => createElement(App, {platform});

AppRegistry.registerComponent(appName, () => Root);
