import { randomUUID } from 'node:crypto';

import { pathsOf } from '@xeira/domain';

import { clientOf, closeClients, documents as emulatorDocuments } from '../support/emulated';
import { createMemoryFirestore } from '../support/memoryFirestore';

async function onEmulator(uid) {
  const [live, expired] = await Promise.all([clientOf(uid), clientOf(uid, { expiresAt: 1 })]);
  return { documents: emulatorDocuments, cloud: live.cloud, expired: expired.cloud };
}

async function inMemory(uid) {
  const memory = createMemoryFirestore();
  return {
    documents: memory.documents,
    cloud: memory.clientOf(uid),
    expired: memory.clientOf(uid, () => false),
  };
}

const request = (changeId) => ({ changeId, op: 'create', baseVersion: null, content: '{}' });
const denied = { failure: 'denied' };

afterAll(closeClients);

describe.each([
  ['the emulator', onEmulator],
  ['the in-memory store of the simulation', inMemory],
])('%s', (_name, open) => {
  let documents, cloud, expired, paths;
  const at = (id) => `${paths.actions}/${id}`;
  const put = (path, data) => documents.transact(() => ({ writes: [{ path, data }] }));
  const register = (id, sequence, holdingId = 'h1') =>
    put(at(id), { holdingId, registry: { sequence } });
  const feedAfter = (sequence) => ({
    collection: paths.actions,
    where: [
      ['holdingId', '==', 'h1'],
      ['registry.sequence', '>', sequence],
    ],
  });

  beforeEach(async () => {
    const uid = randomUUID();
    ({ documents, cloud, expired } = await open(uid));
    paths = pathsOf(uid);
    await put(`${paths.holdings}/h1`, { role: 'holder' });
  });

  test("the phone's write replaces the fields that it names, and keeps the rest", async () => {
    await put(at('a'), { holdingId: 'h1', registry: { sequence: 1 }, request: { old: true } });
    await cloud.write([{ path: at('a'), fields: { holdingId: 'h1', request: request('c1') } }]);
    expect(await documents.readAll([at('a'), at('none')])).toEqual([
      { holdingId: 'h1', registry: { sequence: 1 }, request: request('c1') },
      undefined,
    ]);
  });

  test('one denied write fails its whole batch', async () => {
    const writes = ['h1', 'theirs'].map((holdingId) => ({
      path: at(holdingId),
      fields: { holdingId, request: request('c1') },
    }));
    await expect(cloud.write(writes)).rejects.toMatchObject(denied);
    expect(await documents.list(paths.actions)).toEqual([]);
  });

  test('an expired session, and deleting what the registry has, are denied', async () => {
    await register('a', 1);
    await expect(expired.read(at('a'))).rejects.toMatchObject(denied);
    await expect(expired.query(feedAfter(0))).rejects.toMatchObject(denied);
    await expect(cloud.write([{ path: at('a'), fields: null }])).rejects.toMatchObject(denied);
    await cloud.write([{ path: at('none'), fields: null }]);
    expect(await cloud.read(at('none'))).toBeUndefined();
  });

  test("a query finds the rest of one holding's feed, and a list one collection", async () => {
    await Promise.all([register('a', 1), register('b', 2), register('d', 2, 'h2')]);
    await put(at('e'), { holdingId: 'h1', request: request('c1') });
    await put(`${paths.land('h1')}/0`, { json: '' });
    expect(await cloud.query(feedAfter(1))).toEqual([
      { id: 'b', data: { holdingId: 'h1', registry: { sequence: 2 } } },
    ]);
    expect(await documents.list(paths.holdings)).toEqual([{ id: 'h1', data: { role: 'holder' } }]);
  });

  test('a page has the first that match, in rising order', async () => {
    await Promise.all([register('a', 10), register('b', 9), register('c', 2), register('d', 1)]);
    const wanted = { ...feedAfter(1), risingBy: 'registry.sequence', limit: 2 };
    expect((await cloud.page(wanted)).map(({ id }) => id)).toEqual(['c', 'b']);
    await expect(expired.page(wanted)).rejects.toMatchObject(denied);
  });

  test('a watch reports what matches, then only what changes', async () => {
    let report;
    const nextReport = () => new Promise((resolve) => (report = resolve));
    await register('a', 1);

    const first = nextReport();
    const stop = cloud.watch(feedAfter(0), (changed) => report(changed.map(({ id }) => id)));
    expect(await first).toEqual(['a']);
    const [second] = await Promise.all([nextReport(), register('b', 2)]);
    expect(second).toEqual(['b']);
    stop();
  });

  test('transactions that race lose no update', async () => {
    const path = paths.feed('h1');
    const increment = () =>
      documents.transact(async (readAll) => {
        const [feed] = await readAll([path]);
        return { writes: [{ path, data: { sequence: (feed?.sequence ?? 0) + 1 } }] };
      });
    await Promise.all([increment(), increment()]);
    expect(await documents.readAll([path])).toEqual([{ sequence: 2 }]);
  });
});
