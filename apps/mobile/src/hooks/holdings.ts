import { useState } from 'react';

import { listHoldings } from '../db/repositories/holdings';
import type { StoredHolding } from '../db/types';
import { downloadHoldings } from '../sync/download';
import { useCommand } from './useCommand';
import { useUser } from './UserProvider';
import { useStored } from './useStored';

export function useHoldings(): StoredHolding[] | undefined {
  return useStored(['holdings'], ['holdings', 'actions', 'forms'], listHoldings);
}

type Download = Readonly<{
  start: (holdings: readonly StoredHolding[]) => void;
  /** Null while nothing is being downloaded. */
  progress: Readonly<{ done: number; total: number }> | null;
}>;

/** Downloads holdings, and queues their map backgrounds to follow. */
export function useHoldingDownload(onDone: (holdings: readonly StoredHolding[]) => void): Download {
  const { workspace, tiles } = useUser();
  const [done, setDone] = useState(0);

  const { run, input } = useCommand(async (holdings: readonly StoredHolding[]) => {
    setDone(0);
    await downloadHoldings(
      workspace,
      holdings.map(({ id }) => id),
      async (id) => {
        const reference = await workspace.loadReference(id);
        if (reference) tiles.fill(id, reference.land).catch(workspace.system.reportError);
        setDone((count) => count + 1);
      }
    );
    onDone(holdings);
  });

  return { start: run, progress: input ? { done, total: input.length } : null };
}
