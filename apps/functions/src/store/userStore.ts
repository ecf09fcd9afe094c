import type { ActionType, ActionTypesDocument, Land, LandPart, UserPaths } from '@xeira/domain';
import { unpackLand } from '@xeira/domain';

import type { Documents } from './documents';

/** Firestore as one user's call may touch it: every path starts with the caller's own uid. */
export type UserStore = Readonly<{ documents: Documents; paths: UserPaths }>;

export async function hasHolding({ documents, paths }: UserStore, id: string): Promise<boolean> {
  const [holding] = await documents.readAll([`${paths.holdings}/${id}`]);
  return holding !== undefined;
}

export async function readLand(store: UserStore, holdingId: string): Promise<Land | null> {
  const parts = await store.documents.list<LandPart>(store.paths.land(holdingId));
  return unpackLand(parts.map((part) => part.data));
}

export async function readActionTypes(store: UserStore): Promise<ActionType[] | null> {
  const [stored] = await store.documents.readAll<ActionTypesDocument>([store.paths.actionTypes]);
  return stored ? (JSON.parse(stored.json) as ActionType[]) : null;
}
