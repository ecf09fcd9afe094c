import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './src/createFunctions';
import { httpsAddress, required } from './src/settings';

const issuer = defineString('IDENTITY_ISSUER');
const clientId = defineString('IDENTITY_CLIENT_ID');
const scope = defineString('IDENTITY_SCOPE', { default: 'openid profile email phone' });
const nationalIdClaim = defineString('IDENTITY_NATIONAL_ID_CLAIM');
const registryUrl = defineString('REGISTRY_URL');

const clientSecret = defineSecret('IDENTITY_CLIENT_SECRET');
const registryApiKey = defineSecret('REGISTRY_API_KEY');
const uidKey = defineSecret('UID_KEY');

export const { beginSignIn, completeSignIn, pullHoldings, pullHolding, forwardRequests } =
  createFunctions(
    () => ({
      identity: {
        issuer: httpsAddress(issuer),
        clientId: required(clientId),
        clientSecret: required(clientSecret),
        scope: required(scope),
        nationalIdClaim: required(nationalIdClaim),
      },
      registry: { url: httpsAddress(registryUrl), apiKey: required(registryApiKey) },
      uidKey: required(uidKey),
    }),
    { secrets: [clientSecret, registryApiKey, uidKey] }
  );
