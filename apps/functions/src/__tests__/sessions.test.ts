import { createMemoryFirestore } from '../../../../test/support/memoryFirestore';
import { requireSession, startSession } from '../identity/sessions';

const now = new Date('2026-06-15T10:00:00Z');

async function signIn(person, uidKey = 'key') {
  const identity = {
    issuer: 'https://id.example',
    subject: 's1',
    nationalId: '12345678Z',
    tokenExpiresAt: now,
    ...person,
  };
  const parts = {
    identity: { verify: async () => identity },
    registry: { citizenId: async () => 'ana' },
    documents: createMemoryFirestore().documents,
    mintToken: async (uid, token) => ({ uid, token }),
    now: () => now,
    uidKey,
  };
  return startSession(parts, { nonce: 'n' });
}

test.each([
  ['12345678Z', '***4567**'],
  ['X1234567L', '****4567*'],
])('%s is masked as %s', async (nationalId, masked) => {
  expect((await signIn({ nationalId })).session.nationalIdMasked).toBe(masked);
});

test('the uid depends on the issuer, the subject and the key', async () => {
  const results = await Promise.all([
    signIn({}),
    signIn({}),
    signIn({ issuer: 'other' }),
    signIn({ subject: 's2' }),
    signIn({}, 'other'),
  ]);
  expect(new Set(results.map(({ session }) => session.subject)).size).toBe(4);
});

test('a session lasts 30 days', async () => {
  const { customToken: credentials } = await signIn({});
  expect(requireSession(credentials, new Date('2026-07-15T09:59:59Z'))).toMatchObject({
    citizenId: 'ana',
  });
  expect(() => requireSession(credentials, new Date('2026-07-15T10:00:00Z'))).toThrow(
    'Sign in again.'
  );
});
