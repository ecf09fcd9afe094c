import { createHmac } from 'node:crypto';

import { type Calls, pathsOf, type UserSession } from '@xeira/domain';

import { CallError } from '../callError';
import type { Registry } from '../registry/registry';
import type { Documents } from '../store/documents';
import type { IdentityService } from './identityService';

/** Set by the server alone, and carried by every Firebase token of the session. */
type SessionClaims = Readonly<{ expiresAt: number; citizenId: string }>;

export type Credentials = Readonly<{ uid: string; token: Readonly<Record<string, unknown>> }>;

export type SignInParts = Readonly<{
  identity: IdentityService;
  registry: Registry;
  documents: Documents;
  /** Keys the hash that turns an identity into a uid. With another key, everyone is a stranger. */
  uidKey: string;
  mintToken: (uid: string, claims: SessionClaims) => Promise<string>;
  now: () => Date;
}>;

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_MS = 30 * DAY_MS;

export async function startSession(
  { identity, registry, documents, uidKey, mintToken, now }: SignInParts,
  input: Calls['completeSignIn']['input']
): Promise<Calls['completeSignIn']['output']> {
  const keyedHash = (...parts: string[]): string =>
    createHmac('sha256', uidKey).update(JSON.stringify(parts)).digest('hex').slice(0, 32);

  const person = await identity.verify(input);
  await spendOnce(documents, keyedHash('nonce', input.nonce), person.tokenExpiresAt);

  const uid = keyedHash(person.issuer, person.subject);
  const path = pathsOf(uid).profile;
  const [known] = await documents.readAll<{ citizenId: string }>([path]);
  const citizenId = known?.citizenId ?? (await registry.citizenId(person.nationalId));

  const { displayName, email, phone } = person;
  const profile = { displayName, email, phone, nationalIdMasked: mask(person.nationalId) };
  await documents.transact(() => ({ writes: [{ path, data: { ...profile, citizenId } }] }));

  const expiresAt = now().getTime() + SESSION_MS;
  const session: UserSession = {
    ...profile,
    subject: uid,
    expiresAt: new Date(expiresAt).toISOString(),
  };
  return { session, customToken: await mintToken(uid, { expiresAt, citizenId }) };
}

export function requireSession(
  credentials: Credentials | undefined,
  now: Date
): { uid: string; citizenId: string } {
  const { expiresAt, citizenId } = credentials?.token ?? {};
  const isLive = typeof expiresAt === 'number' && expiresAt > now.getTime();
  if (credentials && isLive && typeof citizenId === 'string') {
    return { uid: credentials.uid, citizenId };
  }
  throw new CallError('session_ended', 'Sign in again.');
}

/** Refuses an identity token that has been used before. */
async function spendOnce(documents: Documents, id: string, tokenExpiresAt: Date): Promise<void> {
  const path = `spentSignIns/${id}`;
  await documents.transact(async (readAll) => {
    const [spent] = await readAll([path]);
    if (spent) throw new CallError('identity_refused', 'This sign-in has already been used.');
    const forgetAt = new Date(tokenExpiresAt.getTime() + DAY_MS);
    return { writes: [{ path, data: { forgetAt } }] };
  });
}

/** Shows the fourth to seventh digits, as Spanish public notices do: `***4567**`, `****4567*`. */
function mask(nationalId: string): string {
  let digits = 0;
  return nationalId.replace(/./g, (character) => {
    if (!/\d/.test(character)) return '*';
    digits += 1;
    return digits >= 4 && digits <= 7 ? character : '*';
  });
}
