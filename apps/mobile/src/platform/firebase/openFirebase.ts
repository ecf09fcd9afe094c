import { FUNCTIONS_REGION } from '@xeira/domain';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

export type Firebase = Readonly<{
  auth: Auth;
  firestore: Firestore;
  /**
   * Firestore Lite sends each batch as a request of its own, all at once. The full SDK has to open a
   * stream first, queues batches on it, and goes on resending them past any deadline.
   */
  writer: lite.Firestore;
  functions: Functions;
}>;

export function openFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  name?: string
): Firebase {
  // Their warnings quote the failed request, which would put coordinates in the phone's log.
  setLogLevel('silent');
  lite.setLogLevel('silent');

  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    writer: lite.getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
