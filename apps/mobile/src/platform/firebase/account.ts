import type { UserSession } from '@xeira/domain';
import { memoize } from 'es-toolkit';
import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { signInWithCustomToken, signOut } from 'firebase/auth';

import { createObservable } from '../../lib/observable';
import { readStoredJson } from '../../lib/storedJson';
import type { Account, AccountState } from '../../services/account';
import { isCloudError } from '../../services/cloud';
import type { KeyValueStore } from '../../services/storage';
import { callFunction } from './calls';
import type { Firebase } from './openFirebase';

type Secrets = Readonly<{ state: string; nonce: string; codeVerifier: string }>;

const SESSION_KEY = 'session';
const SECRETS_KEY = 'signIn';

/** The OIDC code flow with PKCE, in the system browser. The functions redeem the code. */
export function createAccount({ auth, functions }: Firebase, secureStore: KeyValueStore): Account {
  const redirectUri = Linking.createURL('sign-in');
  const state = createObservable<AccountState>({ session: undefined, attempt: 'none' });
  const update = (change: Partial<AccountState>): void => state.set({ ...state.get(), ...change });
  const fail = (error: unknown): void =>
    update({ attempt: isCloudError(error, 'unreachable') ? 'offline' : 'failed' });

  // Android delivers the link both as the browser's result and as an event.
  const complete = memoize(async (returnUrl: string): Promise<void> => {
    const secrets = await readStoredJson<Secrets>(secureStore, SECRETS_KEY);
    const { state: returnedState, error } = Linking.parse(returnUrl).queryParams ?? {};
    if (!secrets || returnedState !== secrets.state) {
      if (state.get().attempt === 'busy') update({ attempt: 'failed' });
      return;
    }
    await secureStore.removeItem(SECRETS_KEY);
    if (error) return update({ attempt: error === 'access_denied' ? 'cancelled' : 'failed' });

    update({ attempt: 'busy' });
    const input = { ...secrets, returnUrl };
    const { customToken, session } = await callFunction(functions, 'completeSignIn', input);
    await signInWithCustomToken(auth, customToken);
    await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
    update({ session, attempt: 'none' });
  });

  // On Android the link can also come after a "dismiss", or start the app anew.
  function onLink(url: string | null): void {
    if (url?.startsWith(redirectUri)) complete(url).catch(fail);
  }
  Linking.addEventListener('url', ({ url }) => onLink(url));

  // Firebase's own restore waits on the network, so the app opens on the session that it stored.
  void readStoredJson<UserSession>(secureStore, SESSION_KEY).then((session) => {
    update({ session });
    onLink(Linking.getLinkingURL());
  });

  return {
    state,

    async signIn(language) {
      update({ attempt: 'busy' });
      try {
        const secrets = {
          state: randomSecret(),
          nonce: randomSecret(),
          codeVerifier: randomSecret(),
        };
        await secureStore.setItem(SECRETS_KEY, JSON.stringify(secrets));
        const { authorizationUrl } = await callFunction(functions, 'beginSignIn', {
          redirectUri,
          language,
          state: secrets.state,
          nonce: secrets.nonce,
          codeChallenge: await challengeFor(secrets.codeVerifier),
        });
        const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, redirectUri, {
          preferEphemeralSession: true,
        });
        if (result.type === 'success') await complete(result.url);
        else if (await secureStore.getItem(SECRETS_KEY)) update({ attempt: 'cancelled' });
      } catch (error) {
        fail(error);
      }
    },

    async signOut() {
      await secureStore.removeItem(SESSION_KEY);
      update({ session: null, attempt: 'none' });
      await signOut(auth);
    },
  };
}

function randomSecret(): string {
  return Crypto.randomUUID() + Crypto.randomUUID();
}

async function challengeFor(verifier: string): Promise<string> {
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
