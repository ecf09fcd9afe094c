import { pathsOf } from '@xeira/domain';
import { once } from 'es-toolkit';

import { openDatabase } from '../db/database';
import type { Cloud } from '../services/cloud';
import type { Connectivity } from '../services/connectivity';
import type { KeyValueStore, SqlFiles } from '../services/storage';
import type { System } from '../services/system';
import { createSyncEngine, type SyncEngine } from '../sync/engine';
import type { Link } from '../sync/link';
import { openQueue, queueKey } from '../sync/queue';
import { createReferenceLoader, type LoadReference } from './loadReference';

export type WorkspaceServices = Readonly<{
  sqlFiles: SqlFiles;
  keyValues: KeyValueStore;
  cloudFor: (uid: string) => Cloud;
  connectivity: Connectivity;
  system: System;
}>;

/** Everything of one user's on this phone. Nothing in it is shared with the next user. */
export type Workspace = Link &
  Readonly<{
    uid: string;
    engine: SyncEngine;
    loadReference: LoadReference;
    close: () => Promise<void>;
    /** Closes it, and deletes its database and queue. */
    erase: () => Promise<void>;
  }>;

export async function openWorkspace(services: WorkspaceServices, uid: string): Promise<Workspace> {
  const { sqlFiles, keyValues, connectivity } = services;
  let isOpen = true;
  const system: System = {
    ...services.system,
    // Work that was under way fails when the database closes beneath it, which is no fault.
    reportError: (error) => isOpen && services.system.reportError(error),
  };

  const fileName = `xeira-${uid}.db`;
  const database = await openDatabase(await sqlFiles.open(fileName));
  const queue = await openQueue({ uid, database, keyValues, system });
  const link = { database, queue, system, cloud: services.cloudFor(uid), paths: pathsOf(uid) };
  const engine = createSyncEngine(link, connectivity);

  const close = once(() => {
    isOpen = false;
    engine.stop();
    return database.close();
  });

  async function erase(): Promise<void> {
    await close();
    await sqlFiles.remove(fileName);
    await keyValues.removeItem(queueKey(uid));
  }

  return { ...link, uid, engine, loadReference: createReferenceLoader(database), close, erase };
}
