import { type Action, contentOf } from '@xeira/domain';

import { removeActions } from '../db/repositories/actions';
import { storeEdit } from './saveAction';
import type { Workspace } from './workspace';

/** Puts a conflict copy's values into the registry's draft, so that the work is recorded once. */
export async function keepMyValues(
  { database, engine, system }: Workspace,
  copy: Action,
  original: Action
): Promise<string> {
  const edit = { ...original, basedOn: contentOf(original), content: contentOf(copy) };
  const { localId } = await database.write(async (sql) => {
    await removeActions(sql, [copy.localId]);
    return storeEdit(sql, edit, 'draft', system);
  });
  void engine.syncDue();
  return localId;
}
