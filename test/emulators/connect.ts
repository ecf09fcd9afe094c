import { type Firebase, openFirebase } from '@xeira/mobile/src/platform/firebase/openFirebase';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { portOf, PROJECT_ID, type Site, urlOf } from '../../dev/addresses';

/** The app's own Firebase clients, pointed at the emulators. */
export function openEmulatedFirebase(
  site: Site,
  persistence: Persistence,
  name?: string
): Firebase {
  const firebase = openFirebase({ projectId: PROJECT_ID, apiKey: 'demo' }, persistence, name);
  connectAuthEmulator(firebase.auth, urlOf(site, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebase.streaming, site.host, portOf(site, 'firestore'));
  lite.connectFirestoreEmulator(firebase.direct, site.host, portOf(site, 'firestore'));
  connectFunctionsEmulator(firebase.functions, site.host, portOf(site, 'functions'));
  return firebase;
}
