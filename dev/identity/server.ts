import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import appConfig from '@xeira/mobile/app.json';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type Provider from 'oidc-provider';

import { type Site, urlOf } from '../addresses';
import { DEV_CREDENTIALS } from '../credentials';
import { type Markup, page } from '../page';
import type { Citizen } from '../registry/ledger';

type Citizens = ReadonlyMap<string, Citizen>;

const TEN_MINUTES = 600;

/**
 * The back end forgets everything when it stops, and a browser does not. So each run's people are
 * new to the app, which then starts them on an empty database too.
 */
const RUN = `${randomUUID()}.`;

/** A standard OpenID provider, whose login page is a list of test citizens. */
export async function identityApp(
  site: Site,
  citizens: Citizens
): Promise<Hono<{ Bindings: HttpBindings }>> {
  const provider = await createProvider(site, citizens);
  const answerProtocol = provider.callback();
  const app = new Hono<{ Bindings: HttpBindings }>();

  app.get('/interaction/:id', (c) => c.html(loginPage(citizens)));
  app.post('/interaction/:id', async (c) => {
    const { accountId } = await c.req.parseBody<{ accountId?: string }>();
    const result = accountId
      ? { login: { accountId }, consent: { grantId: await grantAll(provider, accountId) } }
      : { error: 'access_denied' };
    return c.redirect(
      await provider.interactionResult(c.env.incoming, c.env.outgoing, result),
      303
    );
  });
  app.all('*', async (c) => {
    await answerProtocol(c.env.incoming, c.env.outgoing);
    return RESPONSE_ALREADY_SENT;
  });
  return app;
}

async function createProvider(site: Site, citizens: Citizens): Promise<Provider> {
  // It prints warnings as it loads, which would bury a message about a busy port.
  const { default: OpenIdProvider } = await import('oidc-provider');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pages = [site, { ...site, host: 'localhost' }].map((each) => urlOf(each, 'app'));
  const lifetimes = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
  return new OpenIdProvider(urlOf(site, 'identity'), {
    clients: [
      {
        client_id: DEV_CREDENTIALS.clientId,
        client_secret: DEV_CREDENTIALS.clientSecret,
        application_type: 'native',
        redirect_uris: [
          `${appConfig.expo.scheme}://sign-in`,
          // A native client may use plain HTTP on this computer only.
          ...pages
            .filter((url) => /\/\/(localhost|127\.)/.test(url))
            .map((url) => `${url}/sign-in`),
        ],
      },
    ],
    claims: { profile: ['name', DEV_CREDENTIALS.nationalIdClaim] },
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(lifetimes.map((name) => [name, TEN_MINUTES])),
    findAccount: (_context, accountId) => ({
      accountId,
      claims() {
        const { name, nationalId } = citizens.get(accountId.replace(RUN, '')) ?? {};
        return { sub: accountId, name, [DEV_CREDENTIALS.nationalIdClaim]: nationalId };
      },
    }),
    renderError(context, failure) {
      context.body = failure;
    },
  });
}

function grantAll(provider: Provider, accountId: string): Promise<string> {
  const grant = new provider.Grant({ accountId, clientId: DEV_CREDENTIALS.clientId });
  grant.addOIDCScope('openid profile');
  return grant.save();
}

function loginPage(citizens: Citizens): Markup {
  const buttons = [...citizens.values()].map(
    ({ id, name, description }) =>
      html`<button name="accountId" value="${RUN + id}">
        ${name} <small>${description}</small>
      </button>`
  );
  return page(
    'Test identity service',
    html`<form method="post" class="column">${buttons} <button>Cancel</button></form>`
  );
}
