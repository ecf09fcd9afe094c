import { FUNCTIONS_REGION } from '@xeira/domain';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

export type Firebase = Readonly<{
  auth: Auth;
  /**
   * Firestore Lite makes each read and batch a request of its own, all at once. The full SDK opens a
   * stream first, queues on it, caches every document, and resends past any deadline.
   */
  direct: lite.Firestore;
  /** The full SDK, which alone can listen, and vouch that a result is whole. */
  streaming: Firestore;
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
    direct: lite.getFirestore(app),
    streaming: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
