import type { Tile } from '@mapbox/tilebelt';
import type { LandIndex } from '@xeira/domain';
import { maxBy, once } from 'es-toolkit';

import { createObservable, type Observable } from '../lib/observable';
import { oneAtATime } from '../lib/oneAtATime';
import type { Services } from '../services/services';
import { fetchTile } from './fetchTile';
import { fillTemplate, planTiles, TILE_NAME } from './plan';
import { openShelf, type Shelf } from './shelf';

export const TILE_BUDGET_BYTES = 200_000_000;

const TILES_AT_ONCE = 4;

type Obstacle = 'budget' | 'disk' | 'network';

type TileStatus = Readonly<{
  bytes: number;
  progress: Readonly<{ done: number; total: number }> | null;
  /** Why the last download is incomplete. */
  obstacle: Obstacle | null;
  /** Rises whenever a zoom level is complete, a download ends or tiles are cleared. */
  revision: number;
}>;

/** One user's map backgrounds. The budget is shared with whoever else has used the phone. */
export type TileCache = Readonly<{
  status: Observable<TileStatus>;
  templateOf: (holdingId: string) => string;
  markUsed: (holdingId: string) => Promise<void>;
  /** Queues whatever tiles the holding lacks. The holding used last goes first. */
  fill: (holdingId: string, land: LandIndex) => Promise<void>;
  clear: (whose: 'everyone' | 'user') => Promise<void>;
  stop: () => void;
}>;

type Job = {
  readonly folder: string;
  readonly missing: Tile[];
  readonly total: number;
  hasGaps: boolean;
};

const nextZoom = (job: Job): number | undefined => job.missing[0]?.[2];

type Parts = Pick<Services, 'tileFiles' | 'tileUrl' | 'keyValues' | 'system'>;

export function createTileCache(
  parts: Parts,
  uid: string,
  budgetBytes = TILE_BUDGET_BYTES
): TileCache {
  const { tileFiles, tileUrl, keyValues, system } = parts;
  const status = createObservable<TileStatus>({
    bytes: 0,
    progress: null,
    obstacle: null,
    revision: 0,
  });
  const jobs = new Map<string, Job>();
  const folderOf = (holdingId: string): string => `${uid}.${holdingId}`;
  const loadShelf = once(() => openShelf(tileFiles, keyValues, budgetBytes));
  const onDisk = oneAtATime();
  const asDownloader = oneAtATime();

  function report(shelf: Shelf, change: Partial<TileStatus> = {}): void {
    status.set({ ...status.get(), ...change, bytes: shelf.bytes() });
  }

  function reportFiles(shelf: Shelf, change?: Partial<TileStatus>): void {
    report(shelf, { ...change, revision: status.get().revision + 1 });
  }

  async function downloadAll(shelf: Shelf, url: string): Promise<void> {
    const nextJob = (): Job | undefined =>
      maxBy([...jobs.values()], (job) => shelf.recency(job.folder));
    for (let job = nextJob(); job; job = nextJob()) {
      report(shelf, {
        obstacle: null,
        progress: { done: job.total - job.missing.length, total: job.total },
      });
      const zoom = nextZoom(job);
      const obstacle = await downloadSome(shelf, url, job);
      if (obstacle || job.missing.length === 0) {
        jobs.delete(job.folder);
        reportFiles(shelf, {
          progress: null,
          obstacle: obstacle ?? (job.hasGaps ? 'network' : null),
        });
      } else if (nextZoom(job) !== zoom) {
        reportFiles(shelf);
      }
    }
  }

  async function downloadSome(shelf: Shelf, url: string, job: Job): Promise<Obstacle | null> {
    const fetched = await Promise.all(
      job.missing.splice(0, TILES_AT_ONCE).map(async (tile) => ({
        name: fillTemplate(TILE_NAME, tile),
        image: await fetchTile(fillTemplate(url, tile)),
      }))
    );
    if (fetched.every(({ image }) => image === 'failed')) return 'network';
    return onDisk(async () => {
      // The job is gone if the cache was cleared while these were on their way.
      for (const { name, image } of jobs.get(job.folder) === job ? fetched : []) {
        job.hasGaps ||= image === 'failed';
        const result =
          typeof image === 'string' ? 'stored' : await shelf.store(job.folder, name, image);
        if (result !== 'stored') return result;
      }
      return null;
    });
  }

  loadShelf().then(report, system.reportError);

  return {
    status,
    templateOf: (holdingId) => tileFiles.addressOf(folderOf(holdingId)) + TILE_NAME,
    markUsed: async (holdingId) => (await loadShelf()).markUsed(folderOf(holdingId)),
    stop: () => jobs.clear(),

    async fill(holdingId, land) {
      const folder = folderOf(holdingId);
      if (tileUrl === null || jobs.has(folder)) return;
      const shelf = await loadShelf();
      const stored = new Set(await tileFiles.fileNames(folder));
      const plan = planTiles(land);
      const missing = plan.filter((tile) => !stored.has(fillTemplate(TILE_NAME, tile)));
      if (missing.length === 0 || jobs.has(folder)) return;
      jobs.set(folder, { folder, missing, total: plan.length, hasGaps: false });
      asDownloader(() => downloadAll(shelf, tileUrl)).catch(system.reportError);
    },

    async clear(whose) {
      jobs.clear();
      const shelf = await loadShelf();
      await onDisk(() =>
        shelf.remove((folder) => whose === 'everyone' || folder.startsWith(folderOf('')))
      );
      reportFiles(shelf, { progress: null, obstacle: null });
    },
  };
}
