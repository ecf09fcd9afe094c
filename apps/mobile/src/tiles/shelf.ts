import { attemptAsync, sortBy, sum } from 'es-toolkit';

import { readStoredJson } from '../lib/storedJson';
import type { TileFiles } from '../services/files';
import type { KeyValueStore } from '../services/storage';

export type Shelf = Readonly<{
  bytes: () => number;
  /** Higher for a folder used more recently, and -1 for one never opened. */
  recency: (folder: string) => number;
  markUsed: (folder: string) => Promise<void>;
  /** Makes room by evicting folders that were used less recently than this one. */
  store: (
    folder: string,
    name: string,
    tile: Uint8Array<ArrayBuffer>
  ) => Promise<'stored' | 'budget' | 'disk'>;
  remove: (isDoomed: (folder: string) => boolean) => Promise<void>;
}>;

const ORDER_KEY = 'tileFoldersByUse';

/** The stored tiles of every holding, kept within one budget. */
export async function openShelf(
  files: TileFiles,
  keyValues: KeyValueStore,
  budgetBytes: number
): Promise<Shelf> {
  const sizes = new Map((await files.folders()).map(({ name, bytes }) => [name, bytes]));
  const stored = await readStoredJson<string[]>(keyValues, ORDER_KEY);
  let order = Array.isArray(stored) ? stored : [];

  const bytes = (): number => sum([...sizes.values()]);
  const recency = (folder: string): number => order.indexOf(folder);

  async function reorder(next: string[]): Promise<void> {
    order = next;
    await attemptAsync(() => keyValues.setItem(ORDER_KEY, JSON.stringify(next)));
  }

  async function evict(folder: string): Promise<void> {
    await files.remove(folder);
    sizes.delete(folder);
  }

  return {
    bytes,
    recency,
    markUsed: (folder) => reorder([...order.filter((other) => other !== folder), folder]),

    async store(folder, name, tile) {
      while (bytes() + tile.length > budgetBytes) {
        const [oldest] = sortBy([...sizes], [([other]) => recency(other)])[0] ?? [folder];
        if (recency(oldest) >= recency(folder)) return 'budget';
        await evict(oldest);
      }
      const [failure] = await attemptAsync(() => files.write(folder, name, tile));
      if (failure) return 'disk';
      sizes.set(folder, (sizes.get(folder) ?? 0) + tile.length);
      return 'stored';
    },

    async remove(isDoomed) {
      for (const folder of [...sizes.keys()].filter(isDoomed)) await evict(folder);
      await reorder(order.filter((folder) => !isDoomed(folder)));
    },
  };
}
