import { randomUUID } from 'node:crypto';

import { contentOf } from '@xeira/domain';
import { finaliseAction, saveDraft } from '@xeira/mobile/src/application/saveAction';
import { openWorkspace } from '@xeira/mobile/src/application/workspace';
import { searchActions } from '@xeira/mobile/src/db/repositories/actionSearch';
import { createObservable } from '@xeira/mobile/src/lib/observable';

import { createKeyValues } from './keyValues';
import { createSqlFiles } from './sqlite';

/** The app without its screens: real use cases, SQLite and sync, over the given cloud. */
export async function openPhone(
  cloud,
  { uid = 'ana', holdingId = 'h1', now = () => new Date() } = {}
) {
  const coverage = createObservable(true);
  const errors = [];
  const services = {
    sqlFiles: createSqlFiles(),
    keyValues: createKeyValues(),
    cloudFor: () => cloud,
    connectivity: { isConnected: async () => coverage.get(), subscribe: coverage.subscribe },
    system: { now, newId: randomUUID, reportError: (error) => errors.push(error) },
  };
  const workspace = await openWorkspace(services, uid);
  workspace.engine.follow(holdingId);

  const editOf = (content, loaded) => ({
    localId: loaded?.localId ?? randomUUID(),
    basedOn: loaded ? contentOf(loaded) : null,
    holdingId,
    content,
  });

  return {
    services,
    workspace,
    errors,
    editOf,
    setCoverage: coverage.set,
    sync: workspace.engine.syncNow,
    save: (content, loaded?) => saveDraft(workspace, editOf(content, loaded)),
    finalise: (content, loaded?) => finaliseAction(workspace, editOf(content, loaded)),
    actions: (filter = {}) =>
      workspace.database.read((sql) => searchActions(sql, holdingId, filter, { limit: -1 })),
  };
}
