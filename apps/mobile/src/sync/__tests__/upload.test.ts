import { range, sortBy } from 'es-toolkit';

import { content, smallFarm } from '../../../../../test/support/farm';
import { setScene } from '../../../../../test/support/scene';
import { deleteAction } from '../../application/deleteAction';
import { listHoldings } from '../../db/repositories/holdings';
import { CloudError } from '../../services/cloud';

const scene = setScene();

const noted = (notes) => content({ notes: String(notes) });
const states = async () =>
  sortBy(await scene.phone.actions(), ['notes']).map(({ syncState }) => syncState);
const queue = (count, save = scene.phone.save) =>
  scene.offline(async () => {
    for (const number of range(count)) await save(noted(number));
  });
const documents = () => scene.server.firestore.documents.list('users/ana/actions');

function loseNextRegistryReply() {
  const { server } = scene;
  const healthy = server.toRegistry;
  server.toRegistry = async (_request, deliver) => {
    deliver();
    server.toRegistry = async () => ({ status: 504 });
    return { status: 504 };
  };
  return () => (server.toRegistry = healthy);
}

test('a 422 to the second of three leaves it an editable draft, and is not retried', async () => {
  const { phone, server } = scene;
  await queue(3, phone.finalise);
  server.toRegistry = async ({ body }, deliver) => {
    const refused = body?.operations.find((each) => each.content.notes === '1');
    return refused ? { status: 422, body: { reason: 'Non' } } : deliver();
  };
  expect(await scene.reconnect()).toEqual({
    outcome: 'done',
    accepted: 2,
    refused: 1,
    conflict: 0,
  });
  expect([await phone.sync(), await phone.sync()]).toMatchObject([{ refused: 0 }, { refused: 0 }]);

  expect(await states()).toEqual(['synced', 'error', 'synced']);
  expect(await phone.actions({ status: 'draft' })).toMatchObject([
    { notes: '1', syncError: { message: 'Non' } },
  ]);
  expect(server.records()).toHaveLength(2);
});

test('a create whose reply was lost is not made twice', async () => {
  const heal = loseNextRegistryReply();
  expect(await scene.synced(noted(0))).toMatchObject({ syncState: 'queued' });
  heal();
  await scene.synced(noted(1));
  expect(scene.server.records()).toHaveLength(2);
  expect(await states()).toEqual(['synced', 'synced']);
});

test('an edit behind an unsettled request follows it, in the same sync', async () => {
  const heal = loseNextRegistryReply();
  const first = await scene.synced(noted('first'));
  await scene.offline(() => scene.phone.finalise(noted('second'), first));
  heal();
  await scene.reconnect();
  expect(scene.server.records()).toMatchObject([
    { status: 'pending_validation', content: { notes: 'second' } },
  ]);
  expect(await states()).toEqual(['synced']);
});

test('a lost reply that the clerk has since edited is no conflict', async () => {
  const heal = loseNextRegistryReply();
  await scene.synced(noted('mine'));
  heal();
  scene.atDesk('edit', scene.server.records()[0], { notes: 'corrected' });
  await scene.addPhone();
  await scene.phone.sync();
  expect(await scene.phone.actions()).toMatchObject([{ notes: 'corrected', syncState: 'synced' }]);
});

test('what only Firestore has is not synced, and arrives once when the registry is back', async () => {
  const { server } = scene;
  await queue(9);
  server.desk.setOutage({ citizenId: 'ana', status: 503 });
  expect(await scene.reconnect()).toMatchObject({ outcome: 'unavailable' });
  expect(await documents()).toHaveLength(9);
  expect(await states()).toEqual(Array(9).fill('queued'));

  server.desk.setOutage({ citizenId: 'ana', status: null });
  await scene.phone.sync();
  expect(server.records()).toHaveLength(9);
});

test('an ended session asks for a sign-in, costs no attempt and loses nothing', async () => {
  await queue(2);
  scene.isSessionLive = false;
  expect(await scene.reconnect()).toMatchObject({ outcome: 'session_ended' });
  expect(scene.phone.workspace.queue.ops.get()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);

  scene.isSessionLive = true;
  await scene.phone.sync();
  expect(scene.server.records()).toHaveLength(2);
});

test('a backlog goes up in calls of 500, and none of it is downloaded back', async () => {
  await queue(600);
  const [call, query] = ['call', 'query'].map((method) => jest.spyOn(scene.phone.cloud, method));
  await scene.reconnect();
  const forwarded = call.mock.calls.filter(([name]) => name === 'forwardRequests');
  expect(forwarded.map(([, { requests }]) => requests.length)).toEqual([500, 100]);
  expect(query).not.toHaveBeenCalled();
});

test('a request that the rules deny spoils no other in its batch', async () => {
  const { cloud } = scene.phone;
  const { write } = cloud;
  const isOffender = ({ fields }) => JSON.parse(fields.request.content).notes === '1';
  cloud.write = (writes) =>
    writes.some(isOffender) ? Promise.reject(new CloudError('denied')) : write(writes);
  await queue(3);
  await scene.reconnect();
  expect(await states()).toEqual(['synced', 'error', 'synced']);
});

test('withdrawn access stops unsent work as an error, and it goes when access returns', async () => {
  const { server, phone } = scene;
  await queue(1);
  server.desk.linkHoldings({ citizenId: 'ana', holdings: [] });
  await scene.addPhone();
  await scene.reconnect();
  expect(await phone.actions()).toMatchObject([
    { syncState: 'error', syncError: { cause: 'no_access' } },
  ]);
  expect(await phone.workspace.database.read(listHoldings)).toMatchObject([
    { withdrawn: true, unsentCount: 1 },
  ]);

  server.desk.linkHoldings({ citizenId: 'ana', holdings: [smallFarm().holding] });
  await phone.sync();
  await phone.sync();
  expect(await states()).toEqual(['synced']);
});

describe('deleting', () => {
  async function remove(action) {
    await deleteAction(scene.phone.workspace, action.localId);
    await scene.reconnect();
    expect([await scene.phone.actions(), scene.server.records()]).toEqual([[], []]);
  }

  test('what was never sent involves no server', async () => {
    await queue(1);
    const write = jest.spyOn(scene.phone.cloud, 'write');
    await remove((await scene.phone.actions())[0]);
    expect(write).not.toHaveBeenCalled();
  });

  test('what was only ever refused removes its document', async () => {
    scene.server.desk.refuseNext({ holdingId: 'h1', reason: 'Non' });
    await remove(await scene.synced(content()));
    expect(await documents()).toEqual([]);
  });

  test('what the registry has leaves a tombstone', async () => {
    await remove(await scene.synced(content()));
    expect(await documents()).toMatchObject([{ data: { registry: { content: null } } }]);
  });
});
