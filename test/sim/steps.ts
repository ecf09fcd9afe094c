import { contentOf } from '@xeira/domain';
import { toCopy } from '@xeira/functions/src/registry/replies';
import { deleteAction } from '@xeira/mobile/src/application/deleteAction';
import { finaliseAction, saveDraft } from '@xeira/mobile/src/application/saveAction';
import fc from 'fast-check';

import { content, smallFarm } from '../support/farm';
import { NETWORK_FAULTS } from './network';
import { runToRest } from './world';

const DAY_MS = 86_400_000;

const oneOf = (items, pick) => items[pick % items.length];
const draftsOn = (phone) => phone.rows().filter((row) => !row.deleted && row.status === 'draft');
const newMark = (world) => `mark ${++world.marks}`;

function noteAuthor(world, localId, author) {
  world.authors.set(localId, new Set(world.authors.get(localId)).add(author));
}

/** Runs a use case that a kill or a failed write may cut short. */
async function asUser(phone, act) {
  act(phone.workspace).catch(phone.noteCrash);
  await runToRest();
}

async function save(world, phone, loaded, { finalise, change = true }) {
  const localId = loaded?.localId ?? phone.newId();
  const basedOn = loaded ? contentOf(loaded) : null;
  const saved = change ? content({ notes: newMark(world) }) : basedOn;
  noteAuthor(world, localId, phone.name);
  if (!change) world.resubmitted.add(saved.notes);

  await asUser(phone, async (workspace) => {
    const edit = { localId, holdingId: 'h1', basedOn, content: saved };
    const { kind } = await (finalise ? finaliseAction : saveDraft)(workspace, edit);
    if (kind !== 'saved' || !change) return;
    world.owed.delete(loaded?.notes);
    world.owed.add(saved.notes);
  });
}

/** A step that a user takes on one of the drafts which their phone shows, and has no form open on. */
const onDraft = (act) => async (world, phone, step) => {
  const draft = oneOf(draftsOn(phone), step.pick);
  if (draft && draft.localId !== world.openForms.get(phone)?.localId)
    await act(world, phone, draft, step);
};

const byClerk =
  (status, act) =>
  (world, _phone, { pick }) => {
    const record = oneOf(
      world.server.records().filter((each) => !status || each.status === status),
      pick
    );
    if (!record) return;
    noteAuthor(world, toCopy(record).localId, 'clerk');
    act(world, { holdingId: 'h1', remoteId: record.remoteId }, record.content.notes);
  };

/** Each kind of step, with how often it is drawn. */
const STEPS = {
  create: [8, (world, phone, { flag }) => save(world, phone, null, { finalise: flag })],
  edit: [
    10,
    onDraft((world, phone, draft, { flag }) => save(world, phone, draft, { finalise: flag })),
  ],
  finalise: [
    3,
    onDraft((world, phone, draft) => save(world, phone, draft, { finalise: true, change: false })),
  ],
  openForm: [2, onDraft((world, phone, draft) => world.openForms.set(phone, draft))],
  saveForm: [
    3,
    async (world, phone, { flag }) => {
      const loaded = world.openForms.get(phone);
      world.openForms.delete(phone);
      if (loaded) await save(world, phone, loaded, { finalise: flag });
    },
  ],
  delete: [
    3,
    onDraft((world, phone, draft) => {
      noteAuthor(world, draft.localId, phone.name);
      return asUser(phone, async (workspace) => {
        await deleteAction(workspace, draft.localId);
        world.owed.delete(draft.notes);
        world.deleted.add(draft.localId);
      });
    }),
  ],
  syncNow: [8, (_world, phone) => void phone.workspace.engine.syncNow()],
  timePasses: [
    2,
    ({ server }, phone, { pick }) => {
      server.clock.now = new Date(server.clock.now.getTime() + pick * 30_000);
      void phone.workspace.engine.syncDue();
    },
  ],

  clerkAdds: [
    1,
    (world) => {
      const notes = newMark(world);
      world.owed.add(notes);
      world.server.desk.add({ holdingId: 'h1', status: 'draft', content: content({ notes }) });
    },
  ],
  clerkEdits: [
    4,
    byClerk(null, (world, action, mark) => {
      const notes = newMark(world);
      world.owed.add(notes).delete(mark);
      world.server.desk.edit({ ...action, notes });
    }),
  ],
  clerkDeletes: [
    1,
    byClerk(null, (world, action, mark) => {
      world.owed.delete(mark);
      world.server.desk.remove(action);
    }),
  ],
  clerkValidates: [
    2,
    byClerk('pending_validation', (world, action) => world.server.desk.validate(action)),
  ],
  clerkRejects: [
    2,
    byClerk('pending_validation', (world, action) =>
      world.server.desk.reject({ ...action, reason: 'No' })
    ),
  ],
  registryRefuses: [2, ({ server }) => server.desk.refuseNext({ holdingId: 'h1', reason: 'No' })],
  accessChanges: [
    1,
    ({ server }, _phone, { flag }) =>
      server.desk.linkHoldings({ citizenId: 'ana', holdings: flag ? [] : [smallFarm().holding] }),
  ],

  badNetwork: [8, (_world, phone, { faults }) => phone.networkFaults.push(...faults)],
  badRegistry: [4, (world, _phone, { faults }) => world.registryFaults.push(...faults)],
  badFirestore: [2, (world, _phone, { faults }) => world.firestoreFaults.push(...faults)],
  deliverLate: [8, (world, _phone, { pick }) => world.network.release(pick)],
  coverageChanges: [
    4,
    (_world, phone) => {
      phone.isOnline = !phone.isOnline;
      phone.onConnectivity(phone.isOnline);
    },
  ],
  sessionChanges: [2, (_world, phone, { flag }) => (phone.isSessionLive = !flag)],
  kill: [1, (_world, phone) => phone.kill()],
  killAtWrite: [4, (_world, phone, { pick }) => (phone.diskFault = { kind: 'kill', after: pick })],
  failWrite: [2, (_world, phone, { pick }) => (phone.diskFault = { kind: 'error', after: pick })],
  spoilQueue: [
    2,
    (_world, phone, { pick }) => {
      phone.kill();
      phone.keyValues.items.set(
        'queue.ana',
        oneOf([null, '[{"id":', '{}', '[null,{"attempts":"x"}]'], pick)
      );
    },
  ],
  wrongClock: [
    1,
    (_world, phone, { pick }) => (phone.clockErrorMs = oneOf([-400, -3, 0, 3, 300], pick) * DAY_MS),
  ],
};

const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(STEPS).map(([kind, [weight]]) => ({ weight, arbitrary: fc.constant(kind) }))
  ),
  phone: fc.nat(1),
  pick: fc.nat(24),
  flag: fc.nat(3).map((draw) => draw === 3),
  faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { minLength: 1, maxLength: 3 }),
});

export const histories = fc.array(step, { maxLength: 80, size: 'max' });

export async function take(world, next) {
  const phone = world.phones[next.phone];
  if (!phone.workspace) phone.launch();
  await runToRest();
  if (phone.workspace) await STEPS[next.kind][1](world, phone, next);
  await runToRest();
}
