import { content, ref, treatment } from '../../../../../test/support/farm';
import { setScene } from '../../../../../test/support/scene';
import { listForms, putForm } from '../../db/repositories/forms';
import { deleteAction } from '../deleteAction';
import { openForm } from '../form/openForm';
import { nameElement } from '../labelLand';
import { keepMyValues } from '../resolveConflict';
import { finaliseAction } from '../saveAction';
import { signOut } from '../signOut';

const scene = setScene();

const open = async (start) => {
  const { workspace } = scene.phone;
  return openForm(workspace, 'h1', await workspace.loadReference('h1'), start);
};
const keep = (form) => scene.phone.workspace.database.write((sql) => putForm(sql, form));

test('at 00:30 in Madrid a new action is dated today, for the phone and the server', async () => {
  const { phone, server } = scene;
  server.clock.now = new Date('2026-06-14T22:30:00Z');
  const { form } = await open({ from: 'nothing', elementRefs: [] });
  await phone.finalise(content({ date: form.date }));
  await phone.sync();
  expect(server.records()).toMatchObject([
    { status: 'pending_validation', content: { date: '2026-06-15' } },
  ]);
});

test('Finalise with a broken rule stores nothing', async () => {
  expect(await scene.phone.finalise(treatment({ dose: 0 }))).toMatchObject({ kind: 'blocked' });
  expect(await scene.phone.actions()).toEqual([]);
});

test('Finalise offline locks the action at once, and a second tap adds nothing', async () => {
  const { workspace, editOf, actions } = scene.phone;
  const edit = editOf(content());
  await scene.offline(() =>
    Promise.all([finaliseAction(workspace, edit), finaliseAction(workspace, edit)])
  );
  expect(await actions()).toMatchObject([{ status: 'pending_validation', syncState: 'queued' }]);
  expect(await deleteAction(workspace, edit.localId)).toBe(false);
});

test('a form that was open while the registry changed the action becomes a conflict copy', async () => {
  const { phone, server } = scene;
  const loaded = await scene.synced(content());
  scene.atDesk('edit', loaded, { notes: 'theirs' });
  await phone.sync();
  await phone.save(content({ notes: 'mine' }), loaded);

  const [[copy], [original]] = [
    await phone.actions({ search: 'mine' }),
    await phone.actions({ search: 'theirs' }),
  ];
  expect(copy).toMatchObject({ conflictOf: original.localId, syncState: 'local' });

  await keepMyValues(phone.workspace, copy, original);
  await phone.sync();
  expect(await phone.actions()).toMatchObject([{ localId: original.localId, notes: 'mine' }]);
  expect(server.records()).toMatchObject([{ content: { notes: 'mine' } }]);
});

test('an unfinished edit is taken up again, and goes when it is saved', async () => {
  const draft = await scene.synced(content({ notes: 'saved' }));
  const start = { from: 'edit', localId: draft.localId };
  await keep({ ...(await open(start)).form, notes: 'typed' });
  expect(await open(start)).toMatchObject({ isResumed: true, form: { notes: 'typed' } });

  await scene.phone.save(content({ notes: 'typed' }), draft);
  expect(await scene.phone.workspace.database.read(listForms)).toEqual([]);
});

test('a duplicate is a new action, and nothing opens once the original is deleted', async () => {
  const { localId } = await scene.synced(treatment());
  const { form } = await open({ from: 'duplicate', localId });
  expect(form).toMatchObject({ basedOn: null, typeCode: 'treatment', date: '2026-06-15' });
  expect(form.localId).not.toBe(localId);

  const { workspace } = scene.phone;
  expect([await deleteAction(workspace, localId), await deleteAction(workspace, localId)]).toEqual([
    true,
    true,
  ]);
  expect(await open({ from: 'edit', localId })).toBeNull();
});

test('an action of a type that the registry has dropped still opens, but cannot be finalised', async () => {
  const orphan = content({ typeCode: 'dropped', notes: 'Segue aquí' });
  const { localId } = await scene.synced(orphan);
  expect(await open({ from: 'edit', localId })).toMatchObject({ form: { notes: 'Segue aquí' } });
  await expect(scene.phone.finalise(orphan)).rejects.toThrow('not on this phone');
});

test.each([
  ['nothing', async () => {}, 0],
  ['a queued action', () => scene.phone.save(content()), 1],
  ['an unfinished form', () => keep({ localId: 'f1', holdingId: 'another' }), 1],
  ['a parcel name', () => nameElement(scene.phone.workspace, 'h1', ref('e1'), 'A Veiga'), 1],
])('signing out with %s unsent', async (_name, leave, databasesLeft) => {
  const { workspace, services } = scene.phone;
  const [account, exporter, tiles] = [
    { signOut: jest.fn() },
    { clear: jest.fn() },
    { clear: jest.fn() },
  ];
  await scene.synced(content());
  await scene.offline(leave);
  await signOut({ account, exporter }, workspace, tiles);

  expect([services.sqlFiles.files.size, services.keyValues.items.size]).toEqual([
    databasesLeft,
    databasesLeft,
  ]);
  expect(
    [account.signOut, exporter.clear, tiles.clear].map(({ mock }) => mock.calls.length)
  ).toEqual([1, 1, 1 - databasesLeft]);
});
