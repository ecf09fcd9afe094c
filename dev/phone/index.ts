/** The app on a phone's development build: every real device service, and the local back end. */
import { App } from '@xeira/mobile/App';
import { nativeServices } from '@xeira/mobile/src/platform/nativeServices';
import { secureStore } from '@xeira/mobile/src/platform/secureStore';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { createDevServices } from '../services';

const site = {
  host: String(process.env.EXPO_PUBLIC_DEV_HOST),
  appPort: Number(process.env.EXPO_PUBLIC_DEV_PORT),
};

const services = {
  ...nativeServices,
  ...createDevServices(site, secureStore, getReactNativePersistence(secureStore)),
};

registerRootComponent(() => createElement(App, { services }));
