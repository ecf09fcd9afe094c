import type { Holding, Verdict } from '@xeira/domain';
import { chunk, uniqBy } from 'es-toolkit';

import { CallError } from '../callError';
import type { Registry, RegistryOperation } from './registry';
import { isReply, type Replies, toCopy, toOutcome } from './replies';
import type { Exchange, RegistryReply } from './transport';

const MAX_HOLDING_PAGES = 200;

/** Statuses that blame the batch's body, where one operation may be the cause. */
const BODY_REFUSED = [400, 413, 422];

/** The one adapter for the contract in `data/contracts`. */
export function createHttpRegistry(exchange: Exchange): Registry {
  async function apply(
    citizenId: string,
    operations: readonly RegistryOperation[]
  ): Promise<Verdict[]> {
    if (operations.length === 0) return [];
    const reply = await exchange({
      path: `citizens/${citizenId}/operations`,
      body: { operations },
    });
    if (BODY_REFUSED.includes(reply.status) && operations.length > 1) {
      const halves = chunk(operations, Math.ceil(operations.length / 2));
      return (await Promise.all(halves.map((half) => apply(citizenId, half)))).flat();
    }
    const results = new Map(resultsIn(reply, operations).map((each) => [each.changeId, each]));
    return operations.map((operation) => ({
      changeId: operation.changeId,
      ...toOutcome(operation, results.get(operation.changeId)),
    }));
  }

  return {
    apply,

    async citizenId(nationalId) {
      const reply = await exchange({ path: 'citizens', body: { nationalId } });
      return bodyOf('Citizen', reply).citizenId;
    },

    async holdings(citizenId) {
      const holdings: Holding[] = [];
      let page: string | null = null;
      for (let count = 0; count < MAX_HOLDING_PAGES; count++) {
        const reply = await exchange({ path: `citizens/${citizenId}/holdings`, query: { page } });
        const body: Replies['HoldingsPage'] = bodyOf('HoldingsPage', reply);
        holdings.push(...body.holdings);
        page = body.nextPage;
        if (page === null) return uniqBy(holdings, (holding) => holding.id);
      }
      throw new CallError('unavailable', "The registry's list of holdings does not end.");
    },

    async actionTypes(knownVersion) {
      const reply = await exchange({ path: 'action-types', knownVersion });
      return reply.status === 304 ? null : bodyOf('ActionTypeCatalogue', reply);
    },

    async land(citizenId, holdingId, knownVersion) {
      const path = `citizens/${citizenId}/holdings/${holdingId}/land`;
      const reply = await exchange({ path, knownVersion });
      return reply.status === 304 ? null : ofHolding(holdingId, bodyOf('Land', reply));
    },

    async changes(citizenId, holdingId, cursor) {
      const path = `citizens/${citizenId}/holdings/${holdingId}/changes`;
      const reply = await exchange({ path, query: { cursor } });
      const { actions, ...position } = bodyOf('ChangesPage', reply);
      return { ...position, copies: actions.map((action) => ofHolding(holdingId, toCopy(action))) };
    },
  };
}

function bodyOf<Name extends keyof Replies>(
  name: Name,
  { status, body }: RegistryReply
): Replies[Name] {
  if (status === 200 && isReply(name, body)) return body;
  throw new CallError('unavailable', `The registry sent no valid ${name} (status ${status}).`);
}

function ofHolding<Part extends { holdingId: string }>(holdingId: string, part: Part): Part {
  if (part.holdingId === holdingId) return part;
  throw new CallError('unavailable', 'The registry answered about another holding.');
}

function resultsIn(
  { status, body }: RegistryReply,
  operations: readonly RegistryOperation[]
): Replies['Result'][] {
  if (BODY_REFUSED.includes(status) && isReply('Failure', body)) {
    return operations.map(({ changeId }) => ({ changeId, status, reason: body.reason }));
  }
  const results = status === 200 && isReply('Results', body) ? body.results : [];
  return results.filter((result) => isReply('Result', result));
}
