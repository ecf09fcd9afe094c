/** The app in a browser: the real services, but for what a browser lacks. */
import '@expo/metro-runtime';

import { App } from '@xeira/mobile/App';
import type { Services } from '@xeira/mobile/src/services/services';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { browserLocalPersistence } from 'firebase/auth';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { LOOPBACK } from './addresses';
import { BrowserDateInput } from './browser/BrowserDateInput';
import { exporter } from './browser/exporter';
import { LeafletMapView } from './browser/LeafletMapView';
import { likeAPhone } from './browser/location';
import { nameControls } from './browser/nameControls';
import { secureStore } from './browser/secureStore';
import { tileFiles } from './browser/tileFiles';
import { createDevServices } from './services';

function start(): void {
  const site = { host: LOOPBACK, appPort: Number(window.location.port) };
  const common = createDevServices(site, secureStore, browserLocalPersistence);
  const services: Services = {
    ...common,
    MapView: LeafletMapView,
    DateInput: BrowserDateInput,
    tileFiles,
    exporter,
    location: likeAPhone(common.location),
  };
  nameControls();
  // As on a phone, so that a tab which is not shown cannot take the keyboard's focus.
  enableScreens();
  registerRootComponent(() => createElement(App, { services }));
}

// In the sign-in popup, the page only hands its address back to the window that opened it.
if (maybeCompleteAuthSession().type !== 'success') start();
