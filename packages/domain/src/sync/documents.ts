import type { ActionContent } from '../actions/model';
import type { ChangeRequest, RegistryCopy } from './protocol';

export type UserPaths = Readonly<{
  profile: string;
  actionTypes: string;
  holdings: string;
  actions: string;
  feed: (holdingId: string) => string;
  land: (holdingId: string) => string;
  labels: (holdingId: string) => string;
  labelsMark: (holdingId: string) => string;
}>;

/** Where one user's data lives in Firestore. */
export function pathsOf(uid: string): UserPaths {
  const profile = `users/${uid}`;
  const holdings = `${profile}/holdings`;
  return {
    profile,
    actionTypes: `${profile}/reference/actionTypes`,
    holdings,
    actions: `${profile}/actions`,
    feed: (holdingId) => `${profile}/feeds/${holdingId}`,
    land: (holdingId) => `${holdings}/${holdingId}/land`,
    labels: (holdingId) => `${holdings}/${holdingId}/labels`,
    labelsMark: (holdingId) => `${holdings}/${holdingId}/marks/labels`,
  };
}

export type Identified<Data> = Readonly<{ id: string; data: Data }>;

/** Content is stored as JSON text, which the rules can bound and Firestore need not index. */
type Packed<Part> = Omit<Part, 'localId' | 'holdingId' | 'content'> &
  Readonly<{ content: string | null }>;

export type ActionDocument = Readonly<{
  holdingId: string;
  request?: Packed<ChangeRequest>;
  /** `sequence` numbers a holding's copies in the order that they were written: its feed. */
  registry?: Packed<RegistryCopy> & Readonly<{ sequence: number }>;
}>;

export type ActionTypesDocument = Readonly<{ version: string; json: string }>;

export function packContent(content: ActionContent | null): string | null {
  return content && JSON.stringify(content);
}

export function copyIn({ id, data }: Identified<ActionDocument>): RegistryCopy | null {
  if (!data.registry) return null;
  const { remoteId, version, lastChangeId, status, reason, content } = data.registry;
  return {
    localId: id,
    holdingId: data.holdingId,
    remoteId,
    version,
    lastChangeId,
    status,
    reason,
    content: content === null ? null : (JSON.parse(content) as ActionContent),
  };
}
