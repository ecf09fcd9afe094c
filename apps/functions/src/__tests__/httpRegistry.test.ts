import { text } from 'node:stream/consumers';

import { LIMITS } from '@xeira/domain';

import catalogue from '../../../../data/contracts/action-types.json';
import changes from '../../../../data/contracts/fixtures/changes.json';
import holdings from '../../../../data/contracts/fixtures/holdings.json';
import land from '../../../../data/contracts/fixtures/land.json';
import malformedChanges from '../../../../data/contracts/fixtures/malformed-changes.json';
import malformedHoldings from '../../../../data/contracts/fixtures/malformed-holdings.json';
import malformedLand from '../../../../data/contracts/fixtures/malformed-land.json';
import newerChanges from '../../../../data/contracts/fixtures/newer-changes.json';
import batch from '../../../../data/contracts/fixtures/operations.json';
import results from '../../../../data/contracts/fixtures/results.json';
import contract from '../../../../data/contracts/registry.schema.json';
import { serveOnLoopback } from '../../../../test/support/loopback';
import { createHttpRegistry } from '../registry/httpRegistry';
import { createExchange } from '../registry/transport';

const [operation] = batch.operations;
const [accepted] = results.results;

let server, registry, answer;

const json =
  (body, status = 200) =>
  (_request, response) =>
    response.writeHead(status).end(JSON.stringify(body));
const outcomes = async (operations = [operation]) =>
  (await registry.apply('ana', operations)).map(({ outcome }) => outcome);

beforeAll(async () => {
  server = await serveOnLoopback((request, response) => answer(request, response));
  registry = createHttpRegistry(
    createExchange({ url: `${server.url}/`, apiKey: 'key', timeoutMs: 2000 })
  );
});
afterAll(() => server.close());

test("the contract's fixtures are read", async () => {
  answer = json(land);
  expect(await registry.land('ana', 'h1', null)).toEqual(land);
  answer = json(catalogue);
  expect(await registry.actionTypes(null)).toEqual(catalogue);
  answer = json(results);
  expect(await registry.apply('ana', [operation])).toMatchObject([
    {
      outcome: 'accepted',
      copy: { version: '2026-06-10T18:04:05.120Z', content: operation.content },
    },
  ]);
});

test("the contract's limits are the app's", () => {
  const { elementRefs, values, notes } = contract.definitions.ActionContent.properties;
  expect(LIMITS).toMatchObject({
    elementsPerAction: elementRefs.maxItems,
    textLength: values.additionalProperties.maxLength,
    notesLength: notes.maxLength,
    operationsPerCall: contract.definitions.Operations.properties.operations.maxItems,
  });
});

test('a request carries the key, and the version that is already known', async () => {
  answer = jest.fn(json(undefined, 304));
  expect(await registry.land('ana', 'h1', '7')).toBeNull();
  const [{ url, headers }] = answer.mock.calls[0];
  expect([url, headers.authorization, headers['if-none-match']]).toEqual([
    '/v1/citizens/ana/holdings/h1/land',
    'Bearer key',
    '"7"',
  ]);
});

test('an action born in the registry always gets the same id, and newer fields are dropped', async () => {
  answer = json(changes);
  const read = await registry.changes('ana', 'h1', null);
  expect(read.copies[1].localId).toBe('5deb2d96-0617-5be8-b168-f4a419ceb00e');
  answer = json(newerChanges);
  expect(await registry.changes('ana', 'h1', null)).toEqual(read);
});

test('a list of holdings comes whole or not at all', async () => {
  const firstPage = json({ holdings: [{ ...holdings.holdings[0], id: 'h0' }], nextPage: 'a b' });
  const paged = (secondPage) => (request, response) =>
    (request.url.endsWith('page=a+b') ? secondPage : firstPage)(request, response);
  answer = paged(json(holdings));
  expect(await registry.holdings('ana')).toMatchObject([{ id: 'h0' }, { id: 'h1' }]);
  for (const secondPage of [json({}, 503), json(malformedHoldings), firstPage]) {
    answer = paged(secondPage);
    await expect(registry.holdings('ana')).rejects.toMatchObject({ failure: 'unavailable' });
  }
});

test.each([
  ['land in the wrong projection', json(malformedLand)],
  ['a malformed version', json(malformedChanges)],
  ["another holding's land", json({ ...land, holdingId: 'h2' })],
  ['an empty body', json(undefined)],
  ['a web page', (_request, response) => response.end('<html>')],
  ['a refusal of our key', json({ reason: 'Bad key' }, 401)],
  ['a ban on our key', json({ reason: 'Banned' }, 403)],
  ['a redirect', (_request, response) => response.writeHead(307, { location: '/elsewhere' }).end()],
  ['half a body and then silence', (_request, response) => response.write('{"results":[')],
])('%s fails a read, and leaves a change to be retried', async (_name, reply) => {
  answer = reply;
  await Promise.all([
    expect(registry.land('ana', 'h1', null)).rejects.toMatchObject({ failure: 'unavailable' }),
    expect(registry.changes('ana', 'h1', null)).rejects.toMatchObject({ failure: 'unavailable' }),
    expect(outcomes()).resolves.toEqual(['retry']),
  ]);
});

test.each([
  [{ status: 409 }, 'conflict'],
  [{ status: 422 }, 'refused'],
  [{ status: 404 }, 'refused'],
  [{ status: 408 }, 'retry'],
  [{ status: 429 }, 'retry'],
  [{ status: 500 }, 'retry'],
  [{ changeId: 'another' }, 'retry'],
  [{ action: undefined }, 'retry'],
  [{ action: { ...accepted.action, localId: 'another' } }, 'retry'],
])('a result with %p means %s', async (overrides, outcome) => {
  answer = json({ results: ['nonsense', { ...accepted, ...overrides }] });
  expect(await outcomes()).toEqual([outcome]);
});

test('a batch refused as a whole is split until the offender stands alone', async () => {
  answer = async (request, response) => {
    const isSpoilt = (await text(request)).includes('offender');
    (isSpoilt ? json({ reason: 'Non' }, 422) : json(results))(request, response);
  };
  expect(await outcomes([operation, { ...operation, changeId: 'offender' }])).toEqual([
    'accepted',
    'refused',
  ]);
});
