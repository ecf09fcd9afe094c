import { FUNCTIONS_REGION } from '@xeira/domain';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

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
