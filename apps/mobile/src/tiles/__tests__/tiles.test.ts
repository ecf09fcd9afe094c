import { pointToTile } from '@mapbox/tilebelt';
import { indexLand } from '@xeira/domain';
import { sum } from 'es-toolkit';

import { at, box, smallFarm } from '../../../../../test/support/farm';
import { createKeyValues } from '../../../../../test/support/keyValues';
import { serveOnLoopback } from '../../../../../test/support/loopback';
import { createTileCache } from '../cache';
import { planTiles } from '../plan';

const land = indexLand(smallFarm().land);
const TILES = planTiles(land).length;
const IMAGE = Buffer.from([0x89, 0x50, 0x4e, 0x47, ...Array(96).fill(0)]);

describe('the plan for a holding scattered over 25 km', () => {
  const [first] = smallFarm().land.enclosures;
  const far = { ...first, id: 'far', geometry: box(25_000, 25_000, 25_100, 25_100) };
  const plan = planTiles(indexLand({ ...smallFarm().land, enclosures: [first, far] }));
  const has = ({ lat, lng }, zoom) =>
    plan.map(String).includes(String(pointToTile(lng, lat, zoom)));

  test('goes from coarse to fine, with no tile twice', () => {
    const zooms = plan.map(([, , zoom]) => zoom);
    expect(zooms).toEqual([...zooms].sort((a, b) => a - b));
    expect(new Set(plan.map(String)).size).toBe(plan.length);
  });

  test('covers the whole box plus 500 m, and goes deep only around the parcels', () => {
    expect([
      has(at(-490, -490), 15),
      has(at(12_000, 12_000), 15),
      has(at(25_050, 25_050), 18),
    ]).toEqual([true, true, true]);
    expect(has(at(12_000, 12_000), 16)).toBe(false);
  });
});

describe('the cache', () => {
  let server, answer, folders, parts;

  const counts = () => Object.fromEntries([...folders].map(([name, files]) => [name, files.size]));

  async function download(cache, holdingId) {
    const { revision } = cache.status.get();
    const ended = new Promise((resolve) =>
      cache.status.subscribe(
        (status) => status.revision > revision && !status.progress && resolve(status)
      )
    );
    await cache.fill(holdingId, land);
    return ended;
  }

  async function open(cache, holdingId) {
    await cache.markUsed(holdingId);
    return download(cache, holdingId);
  }

  beforeAll(
    async () => (server = await serveOnLoopback((request, response) => answer(request, response)))
  );
  afterAll(() => server.close());

  beforeEach(() => {
    answer = jest.fn((_request, response) => response.end(IMAGE));
    folders = new Map();
    const tileFiles = {
      folders: async () =>
        [...folders].map(([name, files]) => ({ name, bytes: sum([...files.values()]) })),
      fileNames: async (folder) => [...(folders.get(folder)?.keys() ?? [])],
      write: async (folder, name, bytes) =>
        folders.set(folder, new Map(folders.get(folder)).set(name, bytes.length)),
      remove: async (folder) => folders.delete(folder),
    };
    parts = {
      tileFiles,
      tileUrl: `${server.url}/{z}/{x}/{y}`,
      keyValues: createKeyValues(),
      system: {},
    };
  });

  test.each([
    ['an error page sent as 200', (response) => response.end('<html>')],
    ['an image sent as 500', (response) => response.writeHead(500).end(IMAGE)],
    [
      'a file cut short',
      (response) =>
        response.writeHead(200, { 'content-length': 500 }).write(IMAGE, () => response.destroy()),
    ],
  ])('stores nothing of %s, and resumes after a restart', async (_name, fail) => {
    const healthy = answer;
    answer = (request, response) =>
      request.url.startsWith('/18/') ? fail(response) : healthy(request, response);
    expect(await open(createTileCache(parts, 'ana'), 'h1')).toMatchObject({ obstacle: 'network' });
    expect([...folders.get('ana.h1').keys()].filter((name) => name.startsWith('18_'))).toEqual([]);

    answer = healthy;
    expect(await open(createTileCache(parts, 'ana'), 'h1')).toMatchObject({
      obstacle: null,
      bytes: TILES * 100,
    });
    expect(healthy).toHaveBeenCalledTimes(TILES);
  });

  test('evicts the holding that was used least recently', async () => {
    const cache = createTileCache(parts, 'ana', TILES * 250);
    await open(cache, 'h1');
    await open(cache, 'h2');
    await cache.markUsed('h1');
    await open(createTileCache(parts, 'ana', TILES * 250), 'h3');
    expect(counts()).toEqual({ 'ana.h1': TILES, 'ana.h3': TILES });
  });

  test('stops at the budget, and evicts nothing for a holding that was never opened', async () => {
    const cache = createTileCache(parts, 'ana', TILES * 100 + 550);
    await open(cache, 'h1');
    expect(await download(cache, 'h2')).toMatchObject({
      obstacle: 'budget',
      bytes: TILES * 100 + 500,
    });
  });

  test('stops at a full disk', async () => {
    parts.tileFiles.write = () => Promise.reject(new Error('No space left'));
    expect(await open(createTileCache(parts, 'ana'), 'h1')).toMatchObject({
      obstacle: 'disk',
      bytes: 0,
    });
  });

  test("clears one user's tiles, even those on their way, or everyone's", async () => {
    await open(createTileCache(parts, 'brais'), 'h1');
    const cache = createTileCache(parts, 'ana');
    await cache.fill('h1', land);
    await cache.clear('user');
    await open(cache, 'h2');
    expect(counts()).not.toHaveProperty(['ana.h1']);
    expect(counts()).toHaveProperty(['brais.h1'], TILES);

    await cache.clear('everyone');
    expect([counts(), cache.status.get().bytes]).toEqual([{}, 0]);
  });

  test('fetches nothing without a tile address', async () => {
    const cache = createTileCache({ ...parts, tileUrl: null }, 'ana');
    await cache.fill('h1', land);
    expect([cache.status.get().progress, counts()]).toEqual([null, {}]);
  });
});
