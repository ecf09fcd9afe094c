import { randomUUID } from 'node:crypto';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { LIMITS, pathsOf } from '@xeira/domain';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { portOf, PROJECT_ID } from '../../dev/addresses';
import { closeClients, documents } from '../support/emulated';
import { site } from '../support/site';

setLogLevel('silent');

const uid = randomUUID();
const paths = pathsOf(uid);
const live = { expiresAt: Date.now() + 3_600_000 };

const request = { changeId: 'c1', op: 'create', baseVersion: null, content: '{}' };
const action = { holdingId: 'h1', request };
const label = { kind: 'name', name: 'A Veiga', elementRefs: '[]' };

const registered = `${paths.actions}/registered`;
const newAction = () => `${paths.actions}/${randomUUID()}`;

const SERVER_WRITTEN = {
  'the profile': [paths.profile, { displayName: 'Ana' }],
  'the action types': [paths.actionTypes, { version: '1' }],
  'a holding and its role': [`${paths.holdings}/h1`, { role: 'representative' }],
  'a second holding': [`${paths.holdings}/h2`, { role: 'holder' }],
  land: [`${paths.land('h1')}/0`, { json: '{}' }],
};

const OWNER_WRITTEN = {
  'an action': [`${paths.actions}/unsent`, action],
  'a parcel name': [`${paths.labels('h1')}/enclosure:e1`, label],
  'the mark of the names': [paths.labelsMark('h1'), { mark: 'm1' }],
};

const EVERYTHING = Object.values({ ...SERVER_WRITTEN, ...OWNER_WRITTEN });

let environment;
let owner;

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: site.host, port: portOf(site, 'firestore') },
  });
  owner = environment.authenticatedContext(uid, live).firestore();
  const seeds = [...EVERYTHING, [registered, { holdingId: 'h1', registry: { status: 'draft' } }]];
  await documents.transact(() => ({ writes: seeds.map(([path, data]) => ({ path, data })) }));
});

afterAll(async () => {
  await environment.cleanup();
  await closeClients();
});

describe.each([
  ['another user', () => environment.authenticatedContext('someone-else', live)],
  ['nobody', () => environment.unauthenticatedContext()],
  [
    'the owner with an expired session',
    () => environment.authenticatedContext(uid, { expiresAt: Date.now() - 1000 }),
  ],
  ['the owner with no session from the server', () => environment.authenticatedContext(uid)],
])('%s', (_who, context) => {
  test('reads nothing', async () => {
    const firestore = context().firestore();
    for (const [path] of EVERYTHING) await assertFails(getDoc(doc(firestore, path)));
    await assertFails(getDocs(collection(firestore, paths.actions)));
    await assertFails(getDocs(collectionGroup(firestore, 'actions')));
    await assertFails(getDocs(collection(firestore, 'users')));
  });

  test('writes and deletes nothing', async () => {
    const firestore = context().firestore();
    for (const [path, data] of [...EVERYTHING, [newAction(), action]]) {
      await assertFails(setDoc(doc(firestore, path), data));
      await assertFails(deleteDoc(doc(firestore, path)));
    }
  });
});

describe('the owner', () => {
  test.each(Object.entries(SERVER_WRITTEN))(
    'reads %s, and cannot write it',
    async (_name, [path, data]) => {
      expect((await getDoc(doc(owner, path))).data()).toEqual(data);
      await assertFails(setDoc(doc(owner, path), data));
      await assertFails(updateDoc(doc(owner, path), { role: 'holder', paid: true }));
      await assertFails(deleteDoc(doc(owner, path)));
    }
  );

  test.each(Object.entries(OWNER_WRITTEN))(
    'writes %s, but no unknown field in it',
    async (_name, [path, data]) => {
      await assertSucceeds(setDoc(doc(owner, path), data));
      await assertFails(setDoc(doc(owner, path), { ...data, role: 'holder' }));
    }
  );

  test("cannot grant themselves a holding, or touch the server's own records", async () => {
    for (const path of [`${paths.holdings}/mine-now`, paths.feed('h1'), 'spentSignIns/one']) {
      await assertFails(setDoc(doc(owner, path), { role: 'holder' }));
    }
    await assertFails(getDoc(doc(owner, 'spentSignIns/one')));
  });

  test("cannot write on someone else's holding", async () => {
    await assertFails(setDoc(doc(owner, newAction()), { ...action, holdingId: 'theirs' }));
    await assertFails(setDoc(doc(owner, `${paths.labels('theirs')}/g1`), label));
    await assertFails(setDoc(doc(owner, paths.labelsMark('theirs')), { mark: 'm' }));
  });

  test('adds a request to a registered action, and changes nothing else of it', async () => {
    const target = doc(owner, registered);
    await assertSucceeds(updateDoc(target, { request }));
    for (const field of [
      'status',
      'content',
      'remoteId',
      'reason',
      'version',
      'lastChangeId',
      'sequence',
    ]) {
      await assertFails(updateDoc(target, { [`registry.${field}`]: 'finalised' }));
    }
    await assertFails(updateDoc(target, { holdingId: 'h2' }));
    await assertFails(setDoc(target, action));
  });

  test.each([
    ['a registry part', { ...action, registry: { status: 'finalised' } }],
    ['a status', { ...action, status: 'finalised' }],
    ['an operation that finalises', { ...action, request: { ...request, op: 'finalise' } }],
    [
      'an unknown field in its request',
      { ...action, request: { ...request, status: 'finalised' } },
    ],
    [
      'oversized content',
      { ...action, request: { ...request, content: 'x'.repeat(LIMITS.contentLength + 1) } },
    ],
    ['no request', { holdingId: 'h1' }],
  ])('cannot create an action with %s', (_name, data) =>
    assertFails(setDoc(doc(owner, newAction()), data))
  );

  test('deletes an action only while the registry does not have it', async () => {
    const unsent = doc(owner, newAction());
    await setDoc(unsent, {
      ...action,
      request: { ...request, content: 'ñ'.repeat(LIMITS.contentLength) },
    });
    await assertSucceeds(deleteDoc(unsent));
    await assertSucceeds(deleteDoc(unsent));
    await assertFails(deleteDoc(doc(owner, registered)));
  });

  test('names land up to the length that the app allows, and no further', async () => {
    const group = doc(owner, `${paths.labels('h1')}/g1`);
    await assertSucceeds(
      setDoc(group, { ...label, kind: 'group', name: 'ñ'.repeat(LIMITS.labelLength) })
    );
    await assertFails(setDoc(group, { ...label, name: 'n'.repeat(LIMITS.labelLength + 1) }));
    await assertSucceeds(deleteDoc(group));
  });
});
