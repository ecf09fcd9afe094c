import { elementKey, type ElementRef, foldText, type LandLabel, refOf } from '@xeira/domain';

import { changeLabel, listLabels } from '../db/repositories/labels';
import type { Workspace } from './workspace';

/** An empty name removes the one it had. */
export function nameElement(
  workspace: Workspace,
  holdingId: string,
  ref: ElementRef,
  typed: string
): Promise<void> {
  const [id, name] = [elementKey(ref), tidy(typed)];
  const label: LandLabel = { id, kind: 'name', name, elementRefs: [refOf(ref)] };
  return change(workspace, holdingId, id, name === '' ? null : label);
}

/** A name that a group already has, in any case or accents, replaces that group's land. */
export async function saveGroup(
  workspace: Workspace,
  holdingId: string,
  refs: readonly ElementRef[],
  typed: string
): Promise<void> {
  const labels = await workspace.database.read((sql) => listLabels(sql, holdingId));
  const id = findGroup(labels, typed)?.id ?? workspace.system.newId();
  const elementRefs = refs.map(refOf);
  await change(workspace, holdingId, id, { id, kind: 'group', name: tidy(typed), elementRefs });
}

export function findGroup(labels: readonly LandLabel[], typed: string): LandLabel | undefined {
  return labels.find(({ kind, name }) => kind === 'group' && foldText(name) === foldText(typed));
}

export function removeGroup(workspace: Workspace, holdingId: string, id: string): Promise<void> {
  return change(workspace, holdingId, id, null);
}

async function change(
  { database, engine }: Workspace,
  holdingId: string,
  id: string,
  label: LandLabel | null
): Promise<void> {
  await database.write((sql) => changeLabel(sql, holdingId, id, label));
  void engine.syncDue();
}

function tidy(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}
