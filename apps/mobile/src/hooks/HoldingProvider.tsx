import { useQuery } from '@tanstack/react-query';
import type { Holding, LandLabel } from '@xeira/domain';
import { type ReactNode, useEffect, useMemo } from 'react';

import type { Reference } from '../application/loadReference';
import { listLabels } from '../db/repositories/labels';
import type { NamedLand } from '../i18n/land';
import { createRequiredContext } from '../lib/requiredContext';
import { useObservable } from './useObservable';
import { useUser } from './UserProvider';

export type OpenHolding = Reference &
  NamedLand &
  Readonly<{ holding: Holding; groups: readonly LandLabel[] }>;

/** Which holding to show, and maybe which of its actions. Null goes back to the picker. */
export type Destination = Readonly<{ holding: Holding; localId?: string }> | null;

const [HoldingContext, useHolding] = createRequiredContext<OpenHolding>('Holding');

export const [SwitchHoldingContext, useSwitchHolding] =
  createRequiredContext<(destination: Destination) => void>('SwitchHolding');

export { useHolding };

/** Holds a downloaded holding's land in memory, and keeps it and its map background current. */
export function HoldingProvider({
  holding,
  children,
}: Readonly<{ holding: Holding; children: ReactNode }>): ReactNode {
  const { workspace, tiles } = useUser();
  const { engine, system } = workspace;
  const { id } = holding;

  const { data: reference } = useQuery({
    queryKey: [id, 'reference'],
    queryFn: () => workspace.loadReference(id),
    meta: { topics: ['reference'] },
    structuralSharing: false,
    throwOnError: true,
    gcTime: 0,
  });
  const { data: labels } = useQuery({
    queryKey: [id, 'labels'],
    queryFn: () => workspace.database.read((sql) => listLabels(sql, id)),
    meta: { topics: ['labels'] },
    throwOnError: true,
  });

  useEffect(() => {
    engine.follow(id);
    void engine.syncDue();
    tiles.markUsed(id).catch(system.reportError);
    return () => engine.follow(null);
  }, [engine, id, system, tiles]);

  // Each time the connection proves good again, the download goes on from where it stopped.
  const isOnline = useObservable(
    engine.status,
    ({ last }) => last !== null && last.outcome !== 'offline'
  );
  useEffect(() => {
    if (reference && isOnline) tiles.fill(id, reference.land).catch(system.reportError);
  }, [id, isOnline, reference, system, tiles]);

  const open = useMemo((): OpenHolding | null => {
    if (!reference || !labels) return null;
    const names = new Map(
      labels.filter(({ kind }) => kind === 'name').map((label) => [label.id, label.name])
    );
    return { ...reference, holding, names, groups: labels.filter(({ kind }) => kind === 'group') };
  }, [holding, labels, reference]);

  return open && <HoldingContext value={open}>{children}</HoldingContext>;
}
