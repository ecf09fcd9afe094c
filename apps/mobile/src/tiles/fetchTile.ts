import { withTimeout } from 'es-toolkit';

const DEADLINE_MS = 20_000;

/** How PNG, JPEG and WebP files begin. */
const SIGNATURES = [
  [0x89, 0x50, 0x4e, 0x47],
  [0xff, 0xd8, 0xff],
  [0x52, 0x49, 0x46, 0x46],
];

/** `absent`: the source has no such tile. `failed`: worth trying another time. */
export type FetchedTile = Uint8Array<ArrayBuffer> | 'absent' | 'failed';

export function fetchTile(url: string): Promise<FetchedTile> {
  return withTimeout(() => download(url), DEADLINE_MS).catch(() => 'failed');
}

async function download(url: string): Promise<FetchedTile> {
  const response = await fetch(url);
  if (response.status === 204 || response.status === 404) return 'absent';
  const bytes = new Uint8Array(await response.arrayBuffer());
  // Map servers and Wi-Fi portals send their error pages with status 200.
  const isImage = SIGNATURES.some((start) => start.every((byte, index) => bytes[index] === byte));
  return response.status === 200 && isImage ? bytes : 'failed';
}
