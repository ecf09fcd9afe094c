import { type Calls, pathsOf } from '@xeira/domain';

import { readInput } from './callInputs';
import type { Credentials, SignInParts } from './identity/sessions';
import { requireSession, startSession } from './identity/sessions';
import type { Caller } from './link/caller';
import { forwardRequests } from './link/forwardRequests';
import { pullHolding } from './link/pullHolding';
import { pullHoldings } from './link/pullHoldings';

export type ServerParts = SignInParts;

type Handlers = {
  [Name in keyof Calls]: (input: Calls[Name]['input']) => Promise<Calls[Name]['output']>;
};

/** The whole server, apart from how calls reach it. */
export async function answerCall<Name extends keyof Calls>(
  parts: ServerParts,
  name: Name,
  data: unknown,
  credentials?: Credentials
): Promise<Calls[Name]['output']> {
  const { documents, registry, identity } = parts;

  function caller(): Caller {
    const now = parts.now();
    const { uid, citizenId } = requireSession(credentials, now);
    return { citizenId, store: { documents, paths: pathsOf(uid) }, registry, now };
  }

  const handlers: Handlers = {
    beginSignIn: async (input) => ({ authorizationUrl: await identity.authorizationUrl(input) }),
    completeSignIn: (input) => startSession(parts, input),
    pullHoldings: () => pullHoldings(caller()),
    pullHolding: (input) => pullHolding(caller(), input),
    forwardRequests: (input) => forwardRequests(caller(), input),
  };
  return await handlers[name](readInput(name, data));
}
