import { randomUUID } from 'node:crypto';

import { dayInGalicia, LIMITS, plusDays, unpackLand } from '@xeira/domain';
import { callFunction } from '@xeira/mobile/src/platform/firebase/calls';
import { send } from '@xeira/mobile/src/sync/send';

import { anonymousClient, clientOf, closeClients, newFarmer } from '../support/emulated';
import { content, ref, treatment } from '../support/farm';
import { desk } from '../support/site';

const today = dayInGalicia(new Date());

let farmer;
beforeEach(async () => (farmer = await newFarmer()));
afterAll(closeClients);

const request = (overrides = {}) => ({
  changeId: randomUUID(),
  localId: randomUUID(),
  holdingId: farmer.holdingId,
  op: 'create',
  baseVersion: null,
  content: content({ date: today }),
  ...overrides,
});
const refOf = ({ localId, holdingId, changeId }) => ({ localId, holdingId, changeId });
const following = ({ localId, version }, overrides) =>
  request({ localId, baseVersion: version, ...overrides });
const verdictOn = async (sent) => (await send(farmer, [sent])).verdicts[0];
const records = () => desk.actions({ holdingId: farmer.holdingId });

test('a pull brings the holding, its role and its land into Firestore', async () => {
  const { cloud, paths, holdingId, farms } = farmer;
  const parts = await cloud.query({ collection: paths.land(holdingId) });
  expect(unpackLand(parts.map(({ data }) => data))).toEqual(farms[0].land);
  expect(await cloud.read(`${paths.holdings}/${holdingId}`)).toEqual(farms[0].holding);
});

test('a full call of requests reaches the registry once, however often it is sent', async () => {
  const requests = Array.from({ length: LIMITS.operationsPerCall }, () => request());
  const first = await send(farmer, requests);
  const again = await send(farmer, requests);
  expect(first.verdicts.map(({ outcome }) => outcome)).toEqual(requests.map(() => 'accepted'));
  expect(again.verdicts).toEqual(first.verdicts);
  expect(await records()).toHaveLength(LIMITS.operationsPerCall);
});

describe('a call is refused', () => {
  test.each([
    ['pullHoldings', {}],
    ['pullHolding', { holdingId: 'h1' }],
    ['forwardRequests', { requests: [] }],
  ])('to %s with no session, or an expired one', async (name, input) => {
    const expired = await clientOf(farmer.id, { expiresAt: Date.now() - 1000 });
    const ended = { failure: 'session_ended' };
    await expect(callFunction(anonymousClient().functions, name, input)).rejects.toMatchObject(
      ended
    );
    await expect(expired.cloud.call(name, input)).rejects.toMatchObject(ended);
  });

  test.each([
    [
      'too many requests',
      () => Array.from({ length: 501 }, () => refOf(request())),
      /more than 500/,
    ],
    ['an unknown field', () => [{ ...refOf(request()), uid: 'other' }], /additional/],
    ['a path for an id', () => [{ ...refOf(request()), localId: '../../other' }], /pattern/],
  ])('with %s', async (_name, requests, message) => {
    await expect(
      farmer.cloud.call('forwardRequests', { requests: requests() })
    ).rejects.toMatchObject({
      cause: { code: 'functions/invalid-argument', message: expect.stringMatching(message) },
    });
  });
});

test("someone else's holding can be neither pulled nor written to", async () => {
  const { holdingId } = await newFarmer();
  await expect(farmer.cloud.call('pullHolding', { holdingId })).rejects.toMatchObject({
    failure: 'denied',
  });
  expect(await verdictOn(request({ holdingId }))).toMatchObject({
    refusal: { cause: 'no_access' },
  });
  expect(await desk.actions({ holdingId })).toEqual([]);
});

test('what is no longer a draft can be neither edited nor deleted', async () => {
  const { copy } = await verdictOn(request({ op: 'submit' }));
  for (const change of [{ op: 'update' }, { op: 'submit' }, { op: 'delete', content: null }]) {
    expect(await verdictOn(following(copy, change))).toMatchObject({
      refusal: { cause: 'not_draft' },
    });
  }
  expect(await records()).toMatchObject([{ serverUpdatedAt: copy.version }]);
});

test("a change on a stale version is a conflict, and the registry's copy stands", async () => {
  const { copy } = await verdictOn(request());
  const newer = await verdictOn(
    following(copy, { op: 'update', content: content({ notes: 'newer' }) })
  );
  const stale = await verdictOn(
    following(copy, { op: 'update', content: content({ notes: 'stale' }) })
  );
  expect(stale).toMatchObject({ outcome: 'conflict', copy: newer.copy });
  expect(await records()).toMatchObject([{ content: { notes: 'newer' } }]);
});

test('malformed and oversized content is refused, and holds up nothing else', async () => {
  const cases = [
    ['malformed', content({ status: 'finalised' })],
    ['malformed', content({ date: '2026-02-30' })],
    ['malformed', content({ lat: 42.5 })],
    ['malformed', content({ values: { dose: { nested: 1 } } })],
    ['malformed', 'not an action'],
    ['malformed', null],
    ['too_large', content({ notes: 'x'.repeat(LIMITS.notesLength + 1) })],
    ['too_large', content({ values: { product: 'x'.repeat(LIMITS.textLength + 1) } })],
    ['too_large', content({ elementRefs: Array(LIMITS.elementsPerAction + 1).fill(ref('e1')) })],
    [
      undefined,
      content({
        notes: 'x'.repeat(LIMITS.notesLength),
        elementRefs: Array(LIMITS.elementsPerAction).fill(ref('e1')),
      }),
    ],
  ];
  const { verdicts } = await send(
    farmer,
    cases.map(([, each]) => request({ content: each }))
  );
  expect(verdicts.map(({ refusal }) => refusal?.cause)).toEqual(cases.map(([cause]) => cause));
  expect(await records()).toHaveLength(1);
});

test('a submit is held to the Finalise rules, and to the fields of its type', async () => {
  const refusalOf = async (submitted) =>
    (await verdictOn(request({ op: 'submit', content: submitted }))).refusal;
  expect(
    await refusalOf(treatment({ dose: 0, treatedAreaHa: 3 }, { date: plusDays(today, 2) }))
  ).toEqual({
    cause: 'rules',
    problems: [
      { path: 'date', code: 'future_date' },
      { path: 'values.dose', code: 'not_above', limit: 0 },
      { path: 'values.treatedAreaHa', code: 'above_area', limit: 1.2 },
    ],
  });
  expect(await refusalOf(content({ date: today, values: { unheardOf: 1 } }))).toEqual({
    cause: 'malformed',
  });
  expect(await refusalOf(content({ date: today, typeCode: 'magic' }))).toEqual({
    cause: 'unknown_type',
  });
  expect(await records()).toEqual([]);
});
