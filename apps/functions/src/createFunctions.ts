import { type Calls, FUNCTIONS_REGION } from '@xeira/domain';
import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https';

import { answerCall, type ServerParts } from './answerCall';
import { reportFailure } from './failures';
import { createIdentityService, type IdentitySettings } from './identity/identityService';
import { createHttpRegistry } from './registry/httpRegistry';
import { createExchange, type RegistrySettings } from './registry/transport';
import { createFirestoreDocuments } from './store/firestoreDocuments';

type Settings = Readonly<{
  identity: IdentitySettings;
  registry: RegistrySettings;
  uidKey: string;
}>;

type Callable = CallableFunction<unknown, Promise<unknown>>;

/** `readSettings` is first called inside a request, since secrets have no value at deploy time. */
export function createFunctions(
  readSettings: () => Settings,
  options: CallableOptions<unknown> = {}
): Record<keyof Calls, Callable> {
  const app = initializeApp();
  const identityFor = once(createIdentityService);

  function serverParts(): ServerParts {
    const { identity, registry, uidKey } = readSettings();
    return {
      identity: identityFor(identity),
      registry: createHttpRegistry(createExchange(registry)),
      documents: createFirestoreDocuments(getFirestore(app)),
      uidKey,
      mintToken: (uid, claims) => getAuth(app).createCustomToken(uid, claims),
      now: () => new Date(),
    };
  }

  const callable = (name: keyof Calls): Callable =>
    onCall({ region: FUNCTIONS_REGION, memory: '512MiB', ...options }, async ({ data, auth }) => {
      try {
        return await answerCall(serverParts(), name, data, auth);
      } catch (error) {
        throw reportFailure(name, error);
      }
    });

  return {
    beginSignIn: callable('beginSignIn'),
    completeSignIn: callable('completeSignIn'),
    pullHoldings: callable('pullHoldings'),
    pullHolding: callable('pullHolding'),
    forwardRequests: callable('forwardRequests'),
  };
}
