import { createCommonServices } from '@xeira/mobile/src/platform/commonServices';
import type { KeyValueStore } from '@xeira/mobile/src/services/storage';
import type { Persistence } from 'firebase/auth';

import { openEmulatedFirebase } from '../test/emulators/connect';
import { type Site, urlOf } from './addresses';

/** The app's own clients, pointed at the local back end. */
export function createDevServices(
  site: Site,
  secureStore: KeyValueStore,
  persistence: Persistence
): ReturnType<typeof createCommonServices> {
  return createCommonServices({
    firebase: openEmulatedFirebase(site, persistence),
    secureStore,
    tileUrl: `${urlOf(site, 'tiles')}/{z}/{x}/{y}.png`,
    reportError: console.error,
  });
}
