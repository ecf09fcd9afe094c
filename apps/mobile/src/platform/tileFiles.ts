import { Directory, File, Paths } from 'expo-file-system';

import type { TileFiles } from '../services/files';

/** Tiles leave this much free, so that there is always room to save a record. */
const RESERVED_BYTES = 100_000_000;

// Not in the cache folder: the system empties that at will, and there may be no coverage by then.
const root = (): Directory => new Directory(Paths.document, 'tiles');

const folderAt = (name: string): Directory => new Directory(root(), name);

export const tileFiles: TileFiles = {
  async folders() {
    const entries = root().exists ? root().list() : [];
    return entries.map(({ name, size }) => ({ name, bytes: size ?? 0 }));
  },

  async fileNames(name) {
    const folder = folderAt(name);
    return folder.exists ? folder.list().map((file) => file.name) : [];
  },

  async write(folderName, name, bytes) {
    if (Paths.availableDiskSpace < RESERVED_BYTES) throw new Error('The disk is nearly full.');
    const folder = folderAt(folderName);
    folder.create({ intermediates: true, idempotent: true });
    const partial = new File(Paths.cache, `tile-${name}`);
    partial.write(bytes);
    await partial.move(new File(folder, name), { overwrite: true });
  },

  async remove(name) {
    const folder = folderAt(name);
    if (folder.exists) folder.delete();
  },

  addressOf: (name) => folderAt(name).uri.replace(/\/?$/, '/'),
};
