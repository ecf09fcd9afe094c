import { fromByteArray, toByteArray } from 'base64-js';
import { range } from 'es-toolkit';
import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

import type { Land } from '../land/model';

/** A piece of a holding's land: its JSON, gzipped, in base64. */
export type LandPart = Readonly<{ index: number; count: number; gzip: string }>;

/** A Firestore document holds 1 MiB. */
const PART_LENGTH = 1_000_000;

export function packLand(land: Land): LandPart[] {
  const whole = fromByteArray(gzipSync(strToU8(JSON.stringify(land))));
  const count = Math.ceil(whole.length / PART_LENGTH);
  return range(count).map((index) => ({
    index,
    count,
    gzip: whole.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
  }));
}

/** Null if any is missing. Those beyond the first one's count are left over from a larger version. */
export function unpackLand(parts: readonly LandPart[]): Land | null {
  const ordered = [...parts].sort((a, b) => a.index - b.index);
  if (!ordered[0] || ordered.length < ordered[0].count) return null;
  const pieces = ordered.slice(0, ordered[0].count).map((part) => part.gzip);
  return JSON.parse(strFromU8(gunzipSync(toByteArray(pieces.join(''))))) as Land;
}
