import { dayInGalicia, type ElementRef } from '@xeira/domain';

import { findActions } from '../../db/repositories/actions';
import { listForms } from '../../db/repositories/forms';
import type { ActionForm } from '../../db/types';
import type { Reference } from '../loadReference';
import type { Workspace } from '../workspace';
import { duplicateForm, editForm, newForm } from './startForm';

export type FormStart =
  | Readonly<{ from: 'nothing'; elementRefs: readonly ElementRef[] }>
  /** `edit` also takes up an unfinished form. */
  | Readonly<{ from: 'edit' | 'duplicate'; localId: string }>;

export type OpenedForm = Readonly<{ form: ActionForm; isResumed: boolean }>;

/** Null if the action to start from is gone. */
export async function openForm(
  { database, system }: Workspace,
  holdingId: string,
  reference: Reference,
  start: FormStart
): Promise<OpenedForm | null> {
  const blank = {
    localId: system.newId(),
    holdingId,
    date: dayInGalicia(system.now()),
    elementRefs: [],
  };
  if (start.from === 'nothing') {
    return { form: newForm({ ...blank, elementRefs: start.elementRefs }), isResumed: false };
  }

  const unfinished = (await database.read(listForms)).find(
    ({ localId }) => localId === start.localId
  );
  if (unfinished && start.from === 'edit') return { form: unfinished, isResumed: true };

  const [action] = await database.read((sql) => findActions(sql, [start.localId]));
  if (!action || action.deleted) return null;
  const form =
    start.from === 'edit' ? editForm(action, reference) : duplicateForm(blank, action, reference);
  return { form, isResumed: false };
}
