import type { TileFiles } from '@xeira/mobile/src/services/files';
import { sum } from 'es-toolkit';

const addressOf = (folder: string): string => `/stored-tiles/${folder}/`;

/** The Cache API, with a cache for each folder. */
export const tileFiles: TileFiles = {
  addressOf,

  async folders() {
    const names = await caches.keys();
    return Promise.all(
      names.map(async (name) => {
        const files = await (await caches.open(name)).matchAll();
        return {
          name,
          bytes: sum(files.map(({ headers }) => Number(headers.get('content-length')))),
        };
      })
    );
  },

  async fileNames(folder) {
    const requests = (await caches.has(folder)) ? await (await caches.open(folder)).keys() : [];
    return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
  },

  async write(folder, name, bytes) {
    const file = new Response(bytes, { headers: { 'content-length': String(bytes.length) } });
    await (await caches.open(folder)).put(addressOf(folder) + name, file);
  },

  async remove(folder) {
    await caches.delete(folder);
  },
};
