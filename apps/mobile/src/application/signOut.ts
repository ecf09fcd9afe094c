import { sum } from 'es-toolkit';

import type { Reader } from '../db/database';
import { findUnsentActions } from '../db/repositories/actions';
import { listForms } from '../db/repositories/forms';
import { findUnsentLabels } from '../db/repositories/labels';
import type { Services } from '../services/services';
import type { TileCache } from '../tiles/cache';
import type { Workspace } from './workspace';

export type UnsentWork = Readonly<{ actions: number; forms: number; labels: number }>;

/** In every holding. */
export async function countUnsentWork(sql: Reader): Promise<UnsentWork> {
  return {
    actions: (await findUnsentActions(sql)).length,
    forms: (await listForms(sql)).length,
    labels: (await findUnsentLabels(sql)).length,
  };
}

export function hasAny(work: UnsentWork): boolean {
  return sum(Object.values(work)) > 0;
}

/** Wipes the user's data, unless some of it is unsent: that waits for the same identity. */
export async function forgetUser(
  { exporter }: Pick<Services, 'exporter'>,
  workspace: Workspace,
  tiles: TileCache
): Promise<void> {
  const isWorkLeft = hasAny(await workspace.database.read(countUnsentWork));
  await Promise.all([
    exporter.clear(),
    ...(isWorkLeft ? [] : [workspace.erase(), tiles.clear('user')]),
  ]);
}

export function signOut(
  services: Pick<Services, 'account' | 'exporter'>,
  workspace: Workspace,
  tiles: TileCache
): Promise<void> {
  return forgetUser(services, workspace, tiles).finally(services.account.signOut);
}
