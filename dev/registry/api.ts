import type { RegistryOperation } from '@xeira/functions/src/registry/registry';
import type { Replies } from '@xeira/functions/src/registry/replies';
import type { RegistryReply, RegistryRequest } from '@xeira/functions/src/registry/transport';
import { contractCompiler, definition } from '@xeira/functions/src/schemas';

import catalogue from '../../data/contracts/action-types.json';
import type { Citizen, HoldingFile, Ledger } from './ledger';
import { applyOperation, fileOf } from './operations';

const HOLDINGS_PER_PAGE = 25;
const CHANGES_PER_PAGE = 500;

const compiler = contractCompiler();

/** The registry's side of the contract. */
export function answerRequest(ledger: Ledger, request: RegistryRequest): RegistryReply {
  const { path, query = {}, body } = request;
  if (path === 'action-types') return versioned(catalogue, request);
  if (path === 'citizens') return lookUpCitizen(ledger, body);

  const [, citizenId = '', resource, holdingId, part] = path.split('/');
  const citizen = ledger.citizens.get(citizenId);
  if (!citizen) return { status: 404 };
  if (citizen.outage !== null) return { status: citizen.outage };
  if (resource === 'operations') return applyAll(ledger, citizen, body);
  if (holdingId === undefined) return ok(holdingsPage(citizen, Number(query.page ?? 0)));

  const file = fileOf(ledger, citizen, holdingId);
  if (!file) return { status: 403 };
  return part === 'land' ? versioned(file.land, request) : ok(changesPage(file, query.cursor));
}

function ok(body: object): RegistryReply {
  return { status: 200, body };
}

function versioned(body: { version: string }, { knownVersion }: RegistryRequest): RegistryReply {
  return body.version === knownVersion ? { status: 304 } : ok(body);
}

function lookUpCitizen(ledger: Ledger, body: { nationalId?: string } = {}): RegistryReply {
  const citizen = [...ledger.citizens.values()].find((each) => each.nationalId === body.nationalId);
  return citizen ? ok({ citizenId: citizen.id }) : { status: 404 };
}

function applyAll(ledger: Ledger, citizen: Citizen, body: unknown): RegistryReply {
  if (
    !compiler.validate<{ operations: RegistryOperation[] }>(definition('Operations').$ref, body)
  ) {
    return { status: 400, body: { reason: compiler.errorsText() } };
  }
  return ok({ results: body.operations.map((each) => applyOperation(ledger, citizen, each)) });
}

function holdingsPage({ holdings }: Citizen, start: number): Replies['HoldingsPage'] {
  const end = start + HOLDINGS_PER_PAGE;
  return {
    holdings: holdings.slice(start, end),
    nextPage: end < holdings.length ? String(end) : null,
  };
}

function changesPage(file: HoldingFile, cursor?: string | null): Replies['ChangesPage'] {
  const after = cursor ?? '0';
  const changed = [...file.actions.values()].filter((action) => action.serverUpdatedAt > after);
  const actions = changed.slice(0, CHANGES_PER_PAGE);
  return {
    actions,
    cursor: actions.at(-1)?.serverUpdatedAt ?? after,
    hasMore: changed.length > actions.length,
  };
}
