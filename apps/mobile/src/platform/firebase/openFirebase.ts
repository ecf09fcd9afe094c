import { FUNCTIONS_REGION } from '@xeira/domain';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export type Firebase = Readonly<{ auth: Auth; firestore: Firestore; functions: Functions }>;

export function openFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  name?: string
): Firebase {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
