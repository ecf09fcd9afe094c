import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from './App';
import type { AppSettings } from './app.config';
import { createCommonServices } from './src/platform/commonServices';
import { startCrashReports } from './src/platform/crashReports';
import { openFirebase } from './src/platform/firebase/openFirebase';
import { nativeServices } from './src/platform/nativeServices';
import { secureStore } from './src/platform/secureStore';

const settings = Constants.expoConfig?.extra as AppSettings;

const services = {
  ...nativeServices,
  ...createCommonServices({
    reportError: startCrashReports(settings.sentryDsn),
    firebase: openFirebase(settings.firebase, getReactNativePersistence(secureStore)),
    secureStore,
    tileUrl: settings.tileUrl ?? null,
  }),
};

registerRootComponent(() => createElement(App, { services }));
