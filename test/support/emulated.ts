import { randomUUID } from 'node:crypto';

import { pathsOf } from '@xeira/domain';
import { createFirestoreDocuments } from '@xeira/functions/src/store/firestoreDocuments';
import { createCloud } from '@xeira/mobile/src/platform/firebase/cloud';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import * as admin from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { portOf, PROJECT_ID } from '../../dev/addresses';
import { openEmulatedFirebase } from '../emulators/connect';
import { smallFarm } from './farm';
import { enrolCitizen, site } from './site';

Object.assign(process.env, {
  FIREBASE_AUTH_EMULATOR_HOST: `${site.host}:${portOf(site, 'auth')}`,
  FIRESTORE_EMULATOR_HOST: `${site.host}:${portOf(site, 'firestore')}`,
  METADATA_SERVER_DETECTION: 'none',
});

const adminApp = admin.initializeApp({ projectId: PROJECT_ID });

/** The emulator's Firestore, as the server sees it. */
export const documents = createFirestoreDocuments(getFirestore(adminApp));

export const anonymousClient = (through = site) =>
  openEmulatedFirebase(through, inMemoryPersistence, randomUUID());

/** The app's own Firebase adapter, signed in with a session such as the server would grant. */
export async function clientOf(
  citizenId,
  { expiresAt = Date.now() + 3_600_000, through = site } = {}
) {
  const firebase = anonymousClient(through);
  const token = await getAuth(adminApp).createCustomToken(citizenId, { citizenId, expiresAt });
  await signInWithCustomToken(firebase.auth, token);
  return { firebase, cloud: createCloud(firebase, citizenId), paths: pathsOf(citizenId) };
}

/** A new citizen, whose farm has been pulled into Firestore. */
export async function newFarmer(farmFor = smallFarm) {
  const citizen = await enrolCitizen((id) => [farmFor(id)]);
  const client = await clientOf(citizen.id);
  await client.cloud.call('pullHoldings', {});
  const pull = () => client.cloud.call('pullHolding', { holdingId: citizen.holdingId });
  while ((await pull()).hasMore);
  return { ...citizen, ...client, pull };
}

export const closeClients = () =>
  Promise.all([...getApps().map(deleteApp), admin.deleteApp(adminApp)]);
