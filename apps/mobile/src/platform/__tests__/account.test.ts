import { createHash } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { signInWithCustomToken } from 'firebase/auth';

import { createKeyValues } from '../../../../../test/support/keyValues';
import { createAccount } from '../firebase/account';
import { callFunction } from '../firebase/calls';

jest.mock('../firebase/calls', () => ({ callFunction: jest.fn() }));
jest.mock('firebase/auth', () => ({ signInWithCustomToken: jest.fn(), signOut: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `gal.xeira.app://${path}`,
  parse: (url) => ({ queryParams: Object.fromEntries(new URL(url).searchParams) }),
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const session = { subject: 'ana' };

let store;

const inputsOf = (name) =>
  callFunction.mock.calls.filter((call) => call[1] === name).map((call) => call[2]);
const returnLink = () => `gal.xeira.app://sign-in?code=c&state=${inputsOf('beginSignIn')[0].state}`;
const deliver = (url) => Linking.addEventListener.mock.lastCall[1]({ url });
const signedIn = (account) =>
  waitFor(() => expect(account.state.get()).toEqual({ session, attempt: 'none' }));

async function dismissedSignIn() {
  const account = createAccount({}, store);
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  await account.signIn('gl');
  return account;
}

beforeEach(() => {
  jest.clearAllMocks();
  store = createKeyValues();
  callFunction.mockResolvedValue({
    authorizationUrl: 'https://id.example',
    customToken: 't',
    session,
  });
});

test('a link that arrives both as a result and as an event is redeemed once, with its PKCE verifier', async () => {
  const account = createAccount({}, store);
  openAuthSessionAsync.mockImplementation(async () => {
    deliver(returnLink());
    return { type: 'success', url: returnLink() };
  });
  await account.signIn('gl');
  await signedIn(account);

  const [[begun], [completed, again]] = [inputsOf('beginSignIn'), inputsOf('completeSignIn')];
  expect(begun.codeChallenge).toBe(
    createHash('sha256').update(completed.codeVerifier).digest('base64url')
  );
  expect([completed.nonce, again]).toEqual([begun.nonce, undefined]);
  expect([...store.items.keys()]).toEqual(['session']);
});

test('a link that arrives after a dismiss still signs in', async () => {
  const account = await dismissedSignIn();
  expect(account.state.get().attempt).toBe('cancelled');
  deliver(returnLink());
  await signedIn(account);
});

test('a link that starts the app anew signs in', async () => {
  await dismissedSignIn();
  Linking.getLinkingURL.mockReturnValueOnce(returnLink());
  await signedIn(createAccount({}, store));
});

test("another sign-in's link is ignored, and spoils nothing", async () => {
  const account = await dismissedSignIn();
  deliver('gal.xeira.app://sign-in?code=theirs&state=other');
  deliver(returnLink());
  await signedIn(account);
  expect(inputsOf('completeSignIn')).toMatchObject([{ returnUrl: returnLink() }]);
});

test('a stored session opens with no network, until the user signs out', async () => {
  store.items.set('session', JSON.stringify(session));
  const account = createAccount({}, store);
  await signedIn(account);
  expect(signInWithCustomToken).not.toHaveBeenCalled();

  await account.signOut();
  expect([account.state.get().session, store.items.size]).toEqual([null, 0]);
});
