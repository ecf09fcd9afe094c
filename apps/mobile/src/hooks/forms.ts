import { useMemo } from 'react';

import { listForms, putForm, removeForm } from '../db/repositories/forms';
import type { ActionForm } from '../db/types';
import { useHolding } from './HoldingProvider';
import { useUser } from './UserProvider';
import { useStored } from './useStored';

export function useUnfinishedForms(): ActionForm[] | undefined {
  const { id } = useHolding().holding;
  return useStored([id, 'forms'], ['forms'], async (sql) =>
    (await listForms(sql)).filter(({ holdingId }) => holdingId === id)
  );
}

/** Whether an edit of this action was begun and has been neither saved nor discarded. */
export function useIsBeingEdited(localId: string): boolean {
  return useUnfinishedForms()?.some((form) => form.localId === localId) ?? false;
}

type FormKeeper = Readonly<{
  keep: (form: ActionForm) => Promise<void>;
  discard: (localId: string) => Promise<void>;
}>;

export function useFormKeeper(): FormKeeper {
  const { database } = useUser().workspace;
  return useMemo(
    () => ({
      keep: (form) => database.write((sql) => putForm(sql, form)),
      discard: (localId) => database.write((sql) => removeForm(sql, localId)),
    }),
    [database]
  );
}
