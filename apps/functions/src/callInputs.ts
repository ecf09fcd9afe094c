import { type Calls, LANGUAGES, LIMITS } from '@xeira/domain';
import type { SchemaObject } from 'ajv';

import { CallError } from './callError';
import { contractCompiler, definition } from './schemas';

function exactly(properties: Record<string, SchemaObject>): SchemaObject {
  const required = Object.keys(properties);
  return { type: 'object', properties, required, additionalProperties: false };
}

const id = definition('Id');
const link = { type: 'string', maxLength: 4000 };
const secret = { type: 'string', pattern: '^[\\w.~-]{32,128}$' };

const INPUTS: Record<keyof Calls, SchemaObject> = {
  beginSignIn: exactly({
    redirectUri: link,
    state: secret,
    nonce: secret,
    codeChallenge: secret,
    language: { enum: LANGUAGES },
  }),
  completeSignIn: exactly({ returnUrl: link, state: secret, nonce: secret, codeVerifier: secret }),
  pullHoldings: exactly({}),
  pullHolding: exactly({ holdingId: id }),
  forwardRequests: exactly({
    requests: {
      type: 'array',
      maxItems: LIMITS.operationsPerCall,
      items: exactly({ localId: id, holdingId: id, changeId: id }),
    },
  }),
};

const compiler = contractCompiler();

export function readInput<Name extends keyof Calls>(
  name: Name,
  data: unknown
): Calls[Name]['input'] {
  if (compiler.validate<Calls[Name]['input']>(INPUTS[name], data)) return data;
  throw new CallError('bad_request', compiler.errorsText());
}
