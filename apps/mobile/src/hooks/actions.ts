import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { Action, Bounds, Day, ElementRef, HarvestInterval } from '@xeira/domain';
import { elementKey, harvestIntervalOf, onSameGround } from '@xeira/domain';
import { useMemo } from 'react';

import { findActions } from '../db/repositories/actions';
import * as search from '../db/repositories/actionSearch';
import { findAnchorSites, findPointSites } from '../db/repositories/actionSites';
import type { ActionFilter } from '../db/types';
import { type Pin, pinsIn, siteCellSize, withShapes } from '../map/pins';
import { useHolding } from './HoldingProvider';
import { useUser } from './UserProvider';
import { useStored, useStoredOptions } from './useStored';

const PAGE_SIZE = 30;

/** How far back the form remembers, in actions of one type. */
const REMEMBERED = 100;

const actionKey = (holdingId: string, localId: string | null): unknown[] => [
  holdingId,
  'action',
  localId,
];

/** Null if it has been deleted. */
export function useAction(localId: string | null): Action | null | undefined {
  const { holding } = useHolding();
  const action = useStored(actionKey(holding.id, localId), ['actions'], async (sql) => {
    const [found] = localId ? await findActions(sql, [localId]) : [];
    return found && !found.deleted ? found : null;
  });
  return localId ? action : null;
}

/** Lets the detail show an action that has just been saved, without reading it back first. */
export function useActionPrimer(): (action: Action) => void {
  const queries = useQueryClient();
  return (action) => {
    const queryKey = actionKey(action.holdingId, action.localId);
    queries.setQueryData(queryKey, action);
    // A sync may have moved it on already.
    void queries.invalidateQueries({ queryKey });
  };
}

export function useActionList(filter: ActionFilter): { actions?: Action[]; loadMore: () => void } {
  const { database } = useUser().workspace;
  const { holding } = useHolding();
  const stored = useStoredOptions(['actions']);
  const { data, fetchNextPage } = useInfiniteQuery({
    ...stored,
    queryKey: [holding.id, 'list', filter],
    queryFn: ({ pageParam: offset }) =>
      database.read((sql) =>
        search.searchActions(sql, holding.id, filter, { limit: PAGE_SIZE, offset })
      ),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    placeholderData: keepPreviousData,
  });
  const actions = useMemo(() => data?.pages.flat(), [data]);
  // A covered list may measure as empty, and would go on asking until it had every action.
  const loadMore = (): void => void (stored.enabled() && fetchNextPage({ cancelRefetch: false }));
  return { actions, loadMore };
}

export function useActionCount(filter: ActionFilter): number | undefined {
  const { id } = useHolding().holding;
  return useStored([id, 'count', filter], ['actions'], (sql) =>
    search.countActions(sql, id, filter)
  );
}

export function useOpenActions(): Action[] | undefined {
  const { id } = useHolding().holding;
  return useStored([id, 'open'], ['actions'], (sql) => search.findOpenActions(sql, id));
}

export function useCountsByType(): Record<string, number> | undefined {
  const { id } = useHolding().holding;
  return useStored([id, 'countsByType'], ['actions'], (sql) => search.countByType(sql, id, {}));
}

/** As they were when the form opened, so that what it offers never shifts under the thumb. */
export function useRecentActions(typeCode: string): Action[] | undefined {
  const { id } = useHolding().holding;
  return useStored(
    [id, 'recent', typeCode],
    [],
    (sql) => search.searchActions(sql, id, { typeCode }, { limit: REMEMBERED }),
    { gcTime: 0 }
  );
}

/** The keys of every element through which work on this land may have been recorded. */
export function useGroundKeys(refs: readonly ElementRef[]): string[] {
  const { land } = useHolding();
  return useMemo(
    () => (refs.length > 0 ? onSameGround(land, refs).map(elementKey) : []),
    [land, refs]
  );
}

/** The longest pre-harvest interval that runs on some of this land during a period. */
export function useHarvestInterval(
  elementKeys: readonly string[],
  from: Day,
  to: Day
): HarvestInterval | null {
  const { id } = useHolding().holding;
  const period = { elementKeys, from, to };
  const treatment = useStored([id, 'interval', period], ['actions'], (sql) =>
    search.findRestrictingTreatment(sql, id, period)
  );
  return treatment ? harvestIntervalOf(treatment) : null;
}

export function usePins(view: Bounds): Pin[] {
  const { holding, land } = useHolding();
  const { id } = holding;
  const anchors = useStored([id, 'anchors'], ['actions'], (sql) => findAnchorSites(sql, id));
  const points = useStored(
    [id, 'points', view],
    ['actions'],
    (sql) => findPointSites(sql, id, view, siteCellSize(view)),
    {
      placeholderData: keepPreviousData,
    }
  );
  const shaped = useMemo(() => anchors && withShapes(land, anchors), [anchors, land]);
  return useMemo(
    () => (shaped && points ? pinsIn({ anchors: shaped, points }, view) : []),
    [points, shaped, view]
  );
}
