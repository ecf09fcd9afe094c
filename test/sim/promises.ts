import assert from 'node:assert/strict';

import { contentOf } from '@xeira/domain';
import { toCopy } from '@xeira/functions/src/registry/replies';
import { isEqual, sortBy, uniq } from 'es-toolkit';

/** What must hold after every step. */
export function checkAlways(world) {
  for (const phone of world.phones) {
    assert.ifError(phone.crashes[0]);
    for (const { conflictOf } of phone.rows().filter((row) => row.conflictOf)) {
      assert(world.authors.get(conflictOf).size > 1, `Phone ${phone.name} conflicts with itself`);
    }
  }
}

/** What must hold once the network has healed. */
export function checkAtRest(world) {
  checkAlways(world);
  const registry = sortBy(world.server.records().map(toCopy), ['localId']);
  const registered = registry.map((copy) => copy.content.notes);
  const shown = world.phones.map((phone) => phone.rows().filter((row) => !row.deleted));

  const keptAside = shown
    .flat()
    .filter((row) => row.conflictOf || (row.syncState === 'error' && row.syncError));
  for (const mark of world.owed) {
    assert(
      registered.includes(mark) || keptAside.some((row) => row.notes === mark),
      `Lost: ${mark}`
    );
  }

  assert.equal(uniq(registered).length, registered.length, 'The registry has a record twice');

  for (const localId of world.deleted) {
    const isBack = registry.some((copy) => copy.localId === localId);
    const isExplained = world.authors.get(localId).size > 1 || wasRefused(world, localId);
    assert(!isBack || isExplained, `A deletion was lost: ${localId}`);
  }

  world.phones.forEach((phone, index) => checkPhone(world, phone, shown[index], registry));
}

function wasRefused(world, localId) {
  const rows = world.phones.flatMap((phone) => phone.rows());
  return rows.some(
    (row) => row.localId === localId && row.history.some((change) => change.refusal)
  );
}

function checkPhone(world, phone, shown, registry) {
  assert(
    phone.rows().every((row) => row.syncState !== 'queued' && !row.request),
    'Work is still unsent'
  );
  assert.equal(phone.workspace.queue.ops.get().length, 0, 'The queue is not empty');

  const accepted = [...world.server.ledger.results.values()].filter(({ status }) => status === 200);
  for (const copy of shown.filter((row) => row.conflictOf)) {
    const wasAccepted = accepted.some(({ action }) => action.content?.notes === copy.notes);
    assert(
      !wasAccepted || world.resubmitted.has(copy.notes),
      `Accepted, yet in conflict: ${copy.notes}`
    );
  }

  const refused = new Set(
    shown.filter((row) => row.syncState === 'error').map((row) => row.localId)
  );
  const synced = shown
    .filter((row) => row.syncState === 'synced')
    .map((row) => [row.localId, row.serverUpdatedAt, row.status, contentOf(row)]);
  const expected = registry
    .filter((copy) => !refused.has(copy.localId))
    .map((copy) => [copy.localId, copy.version, copy.status, copy.content]);
  assert(isEqual(synced, expected), `Phone ${phone.name} and the registry disagree`);
}
