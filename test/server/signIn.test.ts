import { randomUUID } from 'node:crypto';

import { pathsOf } from '@xeira/domain';
import { answerCall } from '@xeira/functions/src/answerCall';
import { createIdentityService } from '@xeira/functions/src/identity/identityService';
import { createHttpRegistry } from '@xeira/functions/src/registry/httpRegistry';
import { createExchange } from '@xeira/functions/src/registry/transport';
import { callFunction } from '@xeira/mobile/src/platform/firebase/calls';
import { signInWithCustomToken } from 'firebase/auth';
import { getAuth } from 'firebase-admin/auth';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { allowInsecureRequests } from 'openid-client';

import { urlOf } from '../../dev/addresses';
import { DEV_CREDENTIALS } from '../../dev/credentials';
import { anonymousClient, closeClients, documents } from '../support/emulated';
import { smallFarm } from '../support/farm';
import { serveOnLoopback } from '../support/loopback';
import { enrolCitizen, site } from '../support/site';

/** An issuer that hands out whatever token the test has made, which a certified one never would. */
let issuer, keys, idToken, parts, citizen;

beforeAll(async () => {
  keys = await generateKeyPair('RS256');
  const publicKey = await exportJWK(keys.publicKey);
  issuer = await serveOnLoopback((request, response) => {
    const { url } = issuer;
    const discovery = { issuer: url, token_endpoint: `${url}/token`, jwks_uri: `${url}/keys` };
    const bodies = {
      '/keys': { keys: [publicKey] },
      '/token': { access_token: 'a', token_type: 'Bearer', id_token: idToken },
    };
    response
      .setHeader('content-type', 'application/json')
      .end(JSON.stringify(bodies[request.url] ?? discovery));
  });
  citizen = await enrolCitizen((id) => [smallFarm(id)]);
  parts = {
    identity: createIdentityService({
      ...DEV_CREDENTIALS,
      issuer: issuer.url,
      extensions: [allowInsecureRequests],
    }),
    registry: createHttpRegistry(
      createExchange({ url: urlOf(site, 'registry'), apiKey: DEV_CREDENTIALS.registryApiKey })
    ),
    documents,
    uidKey: DEV_CREDENTIALS.uidKey,
    mintToken: (uid, claims) => getAuth().createCustomToken(uid, claims),
    now: () => new Date(),
  };
});

afterAll(() => Promise.all([issuer.close(), closeClients()]));

async function signIn({
  claims = {},
  key = keys.privateKey,
  nonce = randomUUID(),
  returnedState,
} = {}) {
  const now = Math.floor(Date.now() / 1000);
  const person = {
    sub: citizen.nationalId,
    nif: citizen.nationalId,
    given_name: 'Ana',
    family_name: 'Souto',
  };
  idToken = await new SignJWT({
    iss: issuer.url,
    aud: DEV_CREDENTIALS.clientId,
    iat: now,
    exp: now + 600,
    nonce,
    ...person,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(key);
  const state = randomUUID();
  const returnUrl = `gal.xeira.app://sign-in?code=c&state=${returnedState ?? state}`;
  return answerCall(parts, 'completeSignIn', {
    returnUrl,
    state,
    nonce,
    codeVerifier: randomUUID(),
  });
}

test('a good token gives a 30-day session that opens the holdings, under a steady uid', async () => {
  const { session, customToken } = await signIn();
  expect((Date.parse(session.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(30);
  expect(session.displayName).toBe('Ana Souto');
  expect((await signIn()).session.subject).toBe(session.subject);

  const { auth, functions } = anonymousClient();
  await signInWithCustomToken(auth, customToken);
  expect(await callFunction(functions, 'pullHoldings', {})).toEqual({
    holdings: [citizen.farms[0].holding],
  });
});

test('the whole national ID is in neither the session, the token nor the profile', async () => {
  const { session, customToken } = await signIn();
  const [profile] = await documents.readAll([pathsOf(session.subject).profile]);
  const claims = Buffer.from(customToken.split('.')[1], 'base64url').toString();
  expect(profile.nationalIdMasked).toBe(`***${citizen.nationalId.slice(3, 7)}**`);
  expect(JSON.stringify([session, profile, claims])).not.toContain(citizen.nationalId.slice(0, 8));
});

test.each([
  ['a wrong signature', async () => ({ key: (await generateKeyPair('RS256')).privateKey })],
  ['a wrong issuer', () => ({ claims: { iss: 'https://another.example' } })],
  ['a wrong audience', () => ({ claims: { aud: 'another-app' } })],
  ['a wrong nonce', () => ({ claims: { nonce: randomUUID() } })],
  ['a wrong state', () => ({ returnedState: randomUUID() })],
  ['an expiry in the past', () => ({ claims: { exp: Math.floor(Date.now() / 1000) - 300 } })],
  ['no national ID', () => ({ claims: { nif: undefined } })],
])('a token with %s is refused', async (_name, fault) => {
  await expect(signIn(await fault())).rejects.toMatchObject({ failure: 'identity_refused' });
});

test('a replayed token is refused', async () => {
  const nonce = randomUUID();
  await signIn({ nonce });
  await expect(signIn({ nonce })).rejects.toThrow('already been used');
});

test('the emulated functions ask for a fresh login with PKCE, and refuse a made-up code', async () => {
  const { functions } = anonymousClient();
  const [state, nonce, secret] = [randomUUID(), randomUUID(), randomUUID()];
  const redirectUri = 'gal.xeira.app://sign-in';
  const { authorizationUrl } = await callFunction(functions, 'beginSignIn', {
    redirectUri,
    state,
    nonce,
    codeChallenge: secret,
    language: 'gl',
  });
  expect(Object.fromEntries(new URL(authorizationUrl).searchParams)).toMatchObject({
    response_type: 'code',
    prompt: 'login',
    code_challenge_method: 'S256',
    state,
    nonce,
  });

  const returnUrl = `${redirectUri}?${new URLSearchParams({ code: 'made-up', state, iss: urlOf(site, 'identity') })}`;
  await expect(
    callFunction(functions, 'completeSignIn', { returnUrl, state, nonce, codeVerifier: secret })
  ).rejects.toMatchObject({ failure: 'denied' });
});
