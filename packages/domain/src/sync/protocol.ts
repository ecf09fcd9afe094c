import type { ActionContent, ActionStatus, Refusal } from '../actions/model';
import type { Instant } from '../calendar';

export type Operation = 'create' | 'update' | 'delete' | 'submit';

/** Frozen before it is first sent, and resent unchanged until it has a verdict. */
export type ChangeRequest = Readonly<{
  /** The idempotency key, all the way to the registry. */
  changeId: string;
  localId: string;
  holdingId: string;
  op: Operation;
  /** The registry version that the change was made on. Null if the phone knew of none. */
  baseVersion: Instant | null;
  /** Null for a delete. A submit creates or updates in the same step. */
  content: ActionContent | null;
}>;

/** An action as the registry has it. */
export type RegistryCopy = Readonly<{
  localId: string;
  remoteId: string;
  holdingId: string;
  /** Strictly rising for each action. */
  version: Instant;
  /** The change that made this version. Null when the registry's own staff did. */
  lastChangeId: string | null;
  status: ActionStatus;
  /** Why the staff sent it back to Draft. */
  reason: string | null;
  /** Null once deleted: the tombstone. */
  content: ActionContent | null;
}>;

export type Outcome =
  /** The copy is the version that this change made, however often the change is replayed. */
  | Readonly<{ outcome: 'accepted'; copy: RegistryCopy }>
  /** Never applied, because the registry had moved on to this copy. */
  | Readonly<{ outcome: 'conflict'; copy: RegistryCopy }>
  /** Turned down, and sending it again would not help. */
  | Readonly<{ outcome: 'refused'; refusal: Refusal }>
  /** Firestore does not hold this request: another phone or a late write replaced it. */
  | Readonly<{ outcome: 'resend' }>
  /** The registry gave no usable answer, and may or may not have applied it. */
  | Readonly<{ outcome: 'retry' }>;

export type Verdict = Outcome & Readonly<{ changeId: string }>;
