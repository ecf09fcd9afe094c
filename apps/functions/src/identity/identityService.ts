import type { Calls } from '@xeira/domain';
import * as oidc from 'openid-client';

import { CallError } from '../callError';

export type IdentitySettings = Readonly<{
  issuer: string;
  clientId: string;
  clientSecret: string;
  scope: string;
  /** The identity token's claim that holds the DNI or NIE. */
  nationalIdClaim: string;
  /** openid-client's own extension point, for an issuer that needs more than the standard. */
  extensions?: readonly ((configuration: oidc.Configuration) => void)[];
}>;

type VerifiedIdentity = Readonly<{
  issuer: string;
  subject: string;
  nationalId: string;
  displayName: string;
  email: string | null;
  phone: string | null;
  tokenExpiresAt: Date;
}>;

export type IdentityService = Readonly<{
  authorizationUrl: (input: Calls['beginSignIn']['input']) => Promise<string>;
  /** Redeems the code, and checks the token's signature, issuer, audience, expiry and nonce. */
  verify: (input: Calls['completeSignIn']['input']) => Promise<VerifiedIdentity>;
}>;

const TIMEOUT_SECONDS = 15;

export function createIdentityService(settings: IdentitySettings): IdentityService {
  let discovered: oidc.Configuration | undefined;
  const configuration = async (): Promise<oidc.Configuration> =>
    (discovered ??= await discover(settings));

  return {
    async authorizationUrl({ redirectUri, state, nonce, codeChallenge, language }) {
      return oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        scope: settings.scope,
        state,
        nonce,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        // On a shared phone, the browser's own session may be the last person's.
        prompt: 'login',
        ui_locales: language,
      }).href;
    },

    async verify({ returnUrl, state, nonce, codeVerifier }) {
      const client = await configuration();
      try {
        const tokens = await oidc.authorizationCodeGrant(client, new URL(returnUrl), {
          expectedState: state,
          expectedNonce: nonce,
          pkceCodeVerifier: codeVerifier,
        });
        return identityIn(tokens.claims(), settings.nationalIdClaim);
      } catch (error) {
        if (error instanceof CallError) throw error;
        // The library's errors carry the token's claims, so only their code goes on.
        const { code = 'no answer' } = error as { code?: string };
        throw new CallError('identity_refused', `The sign-in could not be verified (${code}).`);
      }
    },
  };
}

async function discover(settings: IdentitySettings): Promise<oidc.Configuration> {
  const { issuer, clientId, clientSecret, extensions = [] } = settings;
  try {
    return await oidc.discovery(
      new URL(issuer),
      clientId,
      {},
      oidc.ClientSecretBasic(clientSecret),
      {
        timeout: TIMEOUT_SECONDS,
        // Without this the library trusts TLS alone, and does not check the token's signature.
        execute: [oidc.enableNonRepudiationChecks, ...extensions],
      }
    );
  } catch {
    throw new CallError('unavailable', 'The identity service could not be discovered.');
  }
}

function identityIn(claims: oidc.IDToken | undefined, nationalIdClaim: string): VerifiedIdentity {
  const text = (name: string): string | null => {
    const value = claims?.[name];
    return typeof value === 'string' && value !== '' ? value : null;
  };
  const nationalId = text(nationalIdClaim);
  if (!claims || !nationalId) {
    throw new CallError('identity_refused', `The identity token has no ${nationalIdClaim} claim.`);
  }
  return {
    issuer: claims.iss,
    subject: claims.sub,
    nationalId: nationalId.replace(/[\s.-]/g, '').toUpperCase(),
    displayName: text('name') ?? [text('given_name'), text('family_name')].join(' ').trim(),
    email: text('email'),
    phone: text('phone_number'),
    tokenExpiresAt: new Date(claims.exp * 1000),
  };
}
