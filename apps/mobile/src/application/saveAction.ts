import type { Action, ActionContent, Problem } from '@xeira/domain';
import {
  dayInGalicia,
  finaliseProblems,
  hasSameContent,
  isEditable,
  withStatus,
} from '@xeira/domain';

import type { Transaction } from '../db/database';
import { findActions, putActions } from '../db/repositories/actions';
import { removeForm } from '../db/repositories/forms';
import type { ActionForm, StoredAction } from '../db/types';
import type { System } from '../services/system';
import { blankRecord, conflictCopy } from '../sync/records';
import { typeOf } from './loadReference';
import type { Workspace } from './workspace';

export type Edit = Pick<ActionForm, 'localId' | 'holdingId' | 'basedOn'> &
  Readonly<{ content: ActionContent }>;

/** It is a conflict copy if the action had changed underneath the form. */
export type Saved = Readonly<{ kind: 'saved'; action: Action }>;

export type Blocked = Readonly<{ kind: 'blocked'; problems: readonly Problem[] }>;

type Target = 'draft' | 'pending_validation';

export function saveDraft(workspace: Workspace, edit: Edit): Promise<Saved> {
  return save(workspace, edit, 'draft');
}

/** Locks the action at once, with or without a connection. */
export async function finaliseAction(workspace: Workspace, edit: Edit): Promise<Saved | Blocked> {
  const reference = await workspace.loadReference(edit.holdingId);
  const type = reference && typeOf(reference, edit.content.typeCode);
  if (!reference || !type) throw new Error('The action type or the land is not on this phone.');

  const today = dayInGalicia(workspace.system.now());
  const problems = finaliseProblems(edit.content, { type, land: reference.land, today });
  return problems.length > 0
    ? { kind: 'blocked', problems }
    : save(workspace, edit, 'pending_validation');
}

async function save(workspace: Workspace, edit: Edit, target: Target): Promise<Saved> {
  const { database, engine, system } = workspace;
  const action = await database.write(async (sql) => {
    await removeForm(sql, edit.localId);
    return storeEdit(sql, edit, target, system);
  });
  void engine.syncDue();
  return { kind: 'saved', action };
}

export async function storeEdit(
  sql: Transaction,
  edit: Edit,
  target: Target,
  system: System
): Promise<Action> {
  const [current] = await findActions(sql, [edit.localId]);
  const next = applyEdit(current, edit, target, system);
  if (next !== current) await putActions(sql, [next]);
  return next;
}

function applyEdit(
  current: StoredAction | undefined,
  edit: Edit,
  target: Target,
  system: System
): StoredAction {
  const { content, basedOn } = edit;
  if (current) {
    const isSame = !current.deleted && hasSameContent(current, content);
    // A second tap on Finalise ends here.
    if (isSame && !isEditable(current)) return current;

    // By content, not version: this phone's own acknowledgement also raises the version.
    const isAsLoaded =
      !current.deleted && isEditable(current) && hasSameContent(current, basedOn ?? current);
    if (!isSame && !isAsLoaded) return conflictCopy(current, content, system);
  }

  const at = system.now().toISOString();
  const move = { at, source: 'device', refusal: null } as const;
  const draft = withStatus(current ?? blankRecord(edit, content, at), { ...move, to: 'draft' });
  return {
    ...withStatus(draft, { ...move, to: target }),
    ...content,
    updatedAt: at,
    edited: true,
    syncState: 'queued',
    syncError: null,
    conflictOf: null,
    restored: false,
  };
}
