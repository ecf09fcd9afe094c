import { isEqual } from 'es-toolkit';

import type { Day, Instant } from '../calendar';
import type { ElementRef } from '../land/model';

export const ACTION_STATUSES = ['draft', 'pending_validation', 'finalised'] as const;

export type ActionStatus = (typeof ACTION_STATUSES)[number];

/** `synced` means that the registry has it. `local` is a conflict copy not yet saved again. */
export type SyncState = 'local' | 'queued' | 'synced' | 'error';

export type FieldValue = string | number | boolean;

/** An empty field has no key. */
export type FieldValues = Readonly<Record<string, FieldValue>>;

/** What the farmer recorded: the part of an action that goes to the registry. */
export type ActionContent = Readonly<{
  typeCode: string;
  date: Day;
  elementRefs: readonly ElementRef[];
  lat: number | null;
  lng: number | null;
  /** Null for a pin placed by hand. */
  gpsAccuracyM: number | null;
  values: FieldValues;
  notes: string;
}>;

export type Fault =
  | Readonly<{
      code:
        | 'required'
        | 'invalid'
        | 'future_date'
        | 'too_old'
        | 'before_action_date'
        | 'not_a_time'
        | 'not_whole'
        | 'no_element'
        | 'element_not_in_holding';
    }>
  | Readonly<{ code: 'below_min' | 'not_above' | 'above_max' | 'above_area'; limit: number }>;

/** A broken Finalise rule, and where. */
export type Problem = Fault & Readonly<{ path: 'date' | 'elementRefs' | `values.${string}` }>;

/** Why a change was turned down. Only the registry's own words travel as text. */
export type Refusal =
  | Readonly<{ cause: 'registry'; message: string }>
  | Readonly<{ cause: 'rules'; problems: readonly Problem[] }>
  | Readonly<{ cause: 'no_access' | 'not_draft' | 'unknown_type' | 'malformed' | 'too_large' }>;

export type Action = ActionContent &
  Readonly<{
    localId: string;
    remoteId: string | null;
    holdingId: string;
    status: ActionStatus;
    syncState: SyncState;
    /** Why it was refused, or why the registry's staff sent it back to Draft. */
    syncError: Refusal | null;
    /** On a conflict copy, the action whose registry version won. */
    conflictOf: string | null;
    /** The user deleted it, but the registry had changed it meanwhile, so it came back. */
    restored: boolean;
    history: readonly StatusChange[];
    createdAt: Instant;
    updatedAt: Instant;
    /** The registry's version. */
    serverUpdatedAt: Instant | null;
  }>;

export type StatusChange = Readonly<{
  /** Null when the action was created. */
  from: ActionStatus | null;
  to: ActionStatus;
  at: Instant;
  source: 'device' | 'registry';
  refusal: Refusal | null;
}>;

export function contentOf(action: ActionContent): ActionContent {
  const { typeCode, date, elementRefs, lat, lng, gpsAccuracyM, values, notes } = action;
  return { typeCode, date, elementRefs, lat, lng, gpsAccuracyM, values, notes };
}

export function isEditable({ status }: Readonly<{ status: ActionStatus }>): boolean {
  return status === 'draft';
}

/** Moves an action to a status and notes the move, or a refusal, in its history. */
export function withStatus<Moved extends Action>(
  action: Moved,
  change: Omit<StatusChange, 'from'>
): Moved {
  const from = action.history.length === 0 ? null : action.status;
  if (from === change.to && !change.refusal) return action;
  return { ...action, status: change.to, history: [...action.history, { ...change, from }] };
}

export function hasSameContent(one: ActionContent, other: ActionContent): boolean {
  return isEqual(contentOf(one), contentOf(other));
}
