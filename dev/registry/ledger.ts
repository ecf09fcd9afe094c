import type { ActionType, Holding, Land } from '@xeira/domain';
import type { RegistryAction, Replies } from '@xeira/functions/src/registry/replies';

import catalogue from '../../data/contracts/action-types.json';

export const ACTION_TYPES = catalogue.types as readonly ActionType[];

export type Citizen = {
  readonly id: string;
  readonly nationalId: string;
  readonly name: string;
  readonly description: string;
  holdings: readonly Holding[];
  /** The status that all this citizen's calls get, while the registry is down for them. */
  outage: number | null;
};

export type HoldingFile = {
  land: Land;
  /** By `localId`, or by `remoteId` for an action born here. The last one changed comes last. */
  readonly actions: Map<string, RegistryAction>;
  /** The reason that the next operation is refused with. */
  refusal: string | null;
};

/** Everything that the stand-in registry knows. It lives in memory. */
export type Ledger = {
  readonly citizens: Map<string, Citizen>;
  readonly files: Map<string, HoldingFile>;
  /** The final answer to every change, by change id, for replays. */
  readonly results: Map<string, Replies['Result']>;
  readonly now: () => Date;
  lastVersionMs: number;
};

export function createLedger(now: () => Date = () => new Date()): Ledger {
  return { citizens: new Map(), files: new Map(), results: new Map(), now, lastVersionMs: 0 };
}

/** Stores a new version of an action. */
export function record(
  ledger: Ledger,
  file: HoldingFile,
  action: Omit<RegistryAction, 'remoteId' | 'serverUpdatedAt'> & { remoteId?: string }
): RegistryAction {
  ledger.lastVersionMs = Math.max(ledger.now().getTime(), ledger.lastVersionMs + 1);
  const stored = {
    ...action,
    remoteId: action.remoteId ?? `R${ledger.lastVersionMs}`,
    serverUpdatedAt: new Date(ledger.lastVersionMs).toISOString(),
  };
  const key = stored.localId ?? stored.remoteId;
  file.actions.delete(key);
  file.actions.set(key, stored);
  return stored;
}
