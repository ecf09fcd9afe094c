/** The functions, as the emulator runs them: the same factory, pointed at the stand-ins. */
import { createFunctions } from '@xeira/functions/src/createFunctions';
import { allowInsecureRequests } from 'openid-client';

import { urlOf } from '../../dev/addresses';
import { DEV_CREDENTIALS } from '../../dev/credentials';

const site = { host: String(process.env.SITE_HOST), appPort: Number(process.env.SITE_PORT) };
const { clientId, clientSecret, nationalIdClaim, registryApiKey, uidKey } = DEV_CREDENTIALS;

export const { beginSignIn, completeSignIn, pullHoldings, pullHolding, forwardRequests } =
  createFunctions(() => ({
    identity: {
      issuer: urlOf(site, 'identity'),
      clientId,
      clientSecret,
      scope: 'openid profile',
      nationalIdClaim,
      extensions: [allowInsecureRequests],
    },
    registry: { url: urlOf(site, 'registry'), apiKey: registryApiKey },
    uidKey,
  }));
