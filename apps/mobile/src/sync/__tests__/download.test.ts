import { range } from 'es-toolkit';

import { content, ref, smallFarm, treatment } from '../../../../../test/support/farm';
import { setScene } from '../../../../../test/support/scene';
import { deleteAction } from '../../application/deleteAction';
import { nameElement, removeGroup, saveGroup } from '../../application/labelLand';
import { listHoldings } from '../../db/repositories/holdings';
import { listLabels } from '../../db/repositories/labels';
import { downloadHoldings } from '../download';

const scene = setScene();

const doses = async () =>
  (await scene.phone.actions())
    .map(({ syncState, values }) => `${syncState} ${values.dose}`)
    .sort();
const setDose = (action, dose) =>
  scene.atDesk('edit', action, { values: treatment({ dose }).values });

test("the registry's change replaces a synced action", async () => {
  setDose(await scene.synced(treatment({ dose: 1 })), 2);
  await scene.phone.sync();
  expect(await doses()).toEqual(['synced 2']);
});

test.each([
  [3, ['local 3', 'synced 2']],
  [2, ['synced 2']],
])("against an unsent dose of %i, the registry's 2 leaves %j", async (dose, left) => {
  const action = await scene.synced(treatment({ dose: 1 }));
  await scene.offline(() => scene.phone.save(treatment({ dose }), action));
  setDose(action, 2);
  await scene.reconnect();
  await scene.phone.sync();
  expect(await doses()).toEqual(left);
  expect(scene.server.records()).toHaveLength(1);
});

test('deleted there but edited here, it stays as a conflict draft', async () => {
  const action = await scene.synced(treatment());
  await scene.offline(() => scene.phone.save(treatment({ dose: 3 }), action));
  scene.atDesk('remove', action);
  await scene.reconnect();
  expect(await doses()).toEqual(['local 3']);
});

test('deleted here but changed there, it comes back with a notice', async () => {
  const action = await scene.synced(treatment());
  await scene.offline(() => deleteAction(scene.phone.workspace, action.localId));
  setDose(action, 2);
  await scene.reconnect();
  expect(await scene.phone.actions()).toMatchObject([{ restored: true, values: { dose: 2 } }]);
});

test("the staff's rejection returns it to Draft, with the reason in its history", async () => {
  const { phone, server } = scene;
  await phone.finalise(content());
  await phone.sync();
  scene.atDesk('reject', server.records()[0], { reason: 'Falta a dose' });
  await phone.sync();

  const [{ syncError, history }] = await phone.actions();
  expect(history).toMatchObject([
    { from: null, to: 'draft', source: 'device' },
    { from: 'draft', to: 'pending_validation', source: 'device' },
    { from: 'pending_validation', to: 'draft', source: 'registry', refusal: syncError },
  ]);
  expect(syncError.message).toBe('Falta a dose');
  expect(await phone.workspace.database.read(listHoldings)).toMatchObject([
    { unsentCount: 0, rejectedCount: 1 },
  ]);
});

test('a new phone gets a history of many pages, each action once', async () => {
  for (const notes of range(2300)) {
    scene.server.desk.add({
      holdingId: 'h1',
      status: 'finalised',
      content: content({ notes: `${notes}` }),
    });
  }
  const notes = (await (await scene.addPhone()).actions()).map((action) => Number(action.notes));
  expect(notes).toEqual(range(2300).reverse());
});

test('pages that are cut short, even to nothing, skip no action', async () => {
  const { server, phone } = scene;
  const { page } = phone.cloud;
  for (const notes of 'abcd') {
    server.desk.add({ holdingId: 'h1', status: 'finalised', content: content({ notes }) });
  }
  const spy = jest.spyOn(phone.cloud, 'page');
  for (const limit of [1, 2, 0]) spy.mockImplementationOnce((wanted) => page({ ...wanted, limit }));
  const notesAfterDownload = async () => {
    await downloadHoldings(phone.workspace, ['h1']);
    return (await phone.actions()).map(({ notes }) => notes).join('');
  };
  phone.workspace.engine.stop();
  expect(await notesAfterDownload()).toBe('cba');
  expect(await notesAfterDownload()).toBe('dcba');
});

test('land that is cut short replaces nothing, and comes with the next sync', async () => {
  const { server, phone } = scene;
  const version = async () => (await phone.workspace.loadReference('h1')).land.version;
  const { page } = phone.cloud;
  server.desk.replaceLand({ ...smallFarm().land, version: '2' });
  jest
    .spyOn(phone.cloud, 'page')
    .mockImplementationOnce(async (wanted) =>
      (await page(wanted)).map(({ id, data }) => ({ id, data: { ...data, count: 2 } }))
    );
  expect([(await phone.sync()).outcome, await version()]).toEqual(['unavailable', '1']);
  expect([(await phone.sync()).outcome, await version()]).toEqual(['done', '2']);
});

test('a slow download does not bring back what a faster one has seen deleted', async () => {
  const { server, phone } = scene;
  const { page } = phone.cloud;
  phone.workspace.engine.stop();
  server.desk.add({ holdingId: 'h1', status: 'draft', content: content() });
  jest.spyOn(phone.cloud, 'page').mockImplementationOnce(async (wanted) => {
    const documents = await page(wanted);
    scene.atDesk('remove', server.records()[0]);
    await downloadHoldings(phone.workspace, ['h1']);
    return documents;
  });
  await downloadHoldings(phone.workspace, ['h1']);
  expect(await phone.actions()).toEqual([]);
});

test('land that the registry drops is retired, for a new phone too, and can come back', async () => {
  const { land } = smallFarm();
  const thirdOn = async ({ workspace }) =>
    (await workspace.loadReference('h1')).land.find(ref('e3'));

  scene.server.desk.replaceLand({ ...land, version: '2', enclosures: [] });
  expect(await thirdOn(await scene.addPhone())).toMatchObject({
    parcel: 103,
    areaHa: 1.3,
    retired: true,
  });

  scene.server.desk.replaceLand({ ...land, version: '3' });
  await scene.phone.sync();
  expect(await thirdOn(scene.phone)).not.toHaveProperty('retired');
});

test('a failed list of holdings withdraws nothing', async () => {
  scene.server.toRegistry = async () => ({ status: 200, body: {} });
  expect(await scene.phone.sync()).toMatchObject({ outcome: 'unavailable' });
  expect(await scene.phone.workspace.database.read(listHoldings)).toMatchObject([
    { withdrawn: false },
  ]);
});

test('names and groups reach the other phone, where the last upload wins', async () => {
  const { phone } = scene;
  const other = await scene.addPhone();
  async function labelsOn(last, first) {
    await first.sync();
    await last.sync();
    return last.workspace.database.read((sql) => listLabels(sql, 'h1'));
  }

  await scene.offline(() => nameElement(phone.workspace, 'h1', ref('e1'), 'A Veiga'));
  await nameElement(other.workspace, 'h1', ref('e1'), 'O Agro');
  await other.sync();
  await scene.reconnect();
  expect(await labelsOn(other, phone)).toMatchObject([{ name: 'A Veiga' }]);

  await nameElement(other.workspace, 'h1', ref('e1'), ' ');
  await saveGroup(other.workspace, 'h1', [ref('e1')], 'As do rio');
  await saveGroup(other.workspace, 'h1', [ref('e2')], 'AS DO RÍO');
  const groups = await labelsOn(phone, other);
  expect(groups).toMatchObject([{ kind: 'group', elementRefs: [ref('e2')] }]);

  await removeGroup(phone.workspace, 'h1', groups[0].id);
  expect(await labelsOn(other, phone)).toEqual([]);
});
