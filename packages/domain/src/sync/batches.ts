import type { ActionContent } from '../actions/model';
import { packContent } from './documents';

/** Firestore and the functions take 10 MB a request, and a character may need four bytes. */
const CHARACTERS_PER_BATCH = 2_000_000;

/** Splits by count, and sooner where the actions are large. */
export function inBatches<Item extends Readonly<{ content: ActionContent | null }>>(
  items: readonly Item[],
  maxCount: number
): Item[][] {
  const batches: Item[][] = [];
  let room = 0;
  for (const item of items) {
    const size = packContent(item.content)?.length ?? 0;
    const open = batches.at(-1);
    if (open && open.length < maxCount && size <= room) {
      open.push(item);
      room -= size;
    } else {
      batches.push([item]);
      room = CHARACTERS_PER_BATCH - size;
    }
  }
  return batches;
}
