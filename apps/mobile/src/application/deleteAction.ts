import { isEditable } from '@xeira/domain';

import { findActions, putActions, removeActions } from '../db/repositories/actions';
import { removeForm } from '../db/repositories/forms';
import type { Workspace } from './workspace';

/** False if it is no longer a draft. */
export async function deleteAction(
  { database, engine }: Workspace,
  localId: string
): Promise<boolean> {
  const isDeleted = await database.write(async (sql) => {
    const [action] = await findActions(sql, [localId]);
    if (!action || action.deleted) return true;
    if (!isEditable(action)) return false;

    await removeForm(sql, localId);
    if (action.uploadBegun || action.serverUpdatedAt !== null) {
      await putActions(sql, [{ ...action, deleted: true, syncState: 'queued', syncError: null }]);
    } else {
      await removeActions(sql, [localId]);
    }
    return true;
  });
  void engine.syncDue();
  return isDeleted;
}
