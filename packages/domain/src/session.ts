import type { Instant } from './calendar';

export type UserSession = Readonly<{
  /** The Firebase uid: a keyed hash, since the identity service's own subject may be a national ID. */
  subject: string;
  nationalIdMasked: string;
  displayName: string;
  email: string | null;
  phone: string | null;
  expiresAt: Instant;
}>;
