import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { version } from './package.json';
import { PaperwickApp } from './src/app/PaperwickApp';
import { registerBackgroundTask } from './src/app/registerBackgroundTask';
import { createNativeServices } from './src/platform/nativeServices';

// Babel inlines both variables, and metro.config.js validates them.
const services = createNativeServices({
  apiUrl: process.env.PAPERWICK_API_URL,
  sentryDsn: process.env.PAPERWICK_SENTRY_DSN,
  appVersion: version,
});

registerBackgroundTask(services);
// SceneDelegate.swift passes `launchUrl`.
const Root = ({ launchUrl }) => createElement(PaperwickApp, { services, launchUrl });
AppRegistry.registerComponent(appName, () => Root);
