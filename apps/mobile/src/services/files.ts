/** Flat folders of map tiles, one for each holding. */
export type TileFiles = Readonly<{
  folders: () => Promise<{ name: string; bytes: number }[]>;
  fileNames: (folder: string) => Promise<string[]>;
  /** The file appears whole or not at all. Fails while the disk is nearly full. */
  write: (folder: string, name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  remove: (folder: string) => Promise<void>;
  /** Where the map view finds the folder's files. It ends in a slash. */
  addressOf: (folder: string) => string;
}>;

/** Hands a file to the user, to keep or to send on. */
export type Exporter = Readonly<{
  sharePdf: (name: string, html: string) => Promise<void>;
  shareCsv: (name: string, text: string) => Promise<void>;
  /** Deletes the copies that sharing has left behind. */
  clear: () => Promise<void>;
}>;
