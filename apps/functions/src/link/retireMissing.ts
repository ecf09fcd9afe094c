import type { Land } from '@xeira/domain';
import { differenceBy } from 'es-toolkit';

/** Keeps, as retired, the elements that the registry has dropped: old actions still name them. */
export function retireMissing(previous: Land | null, next: Land): Land {
  if (!previous) return next;
  return {
    ...next,
    enclosures: withRetired(previous.enclosures, next.enclosures),
    cadastralUnits: withRetired(previous.cadastralUnits, next.cadastralUnits),
    crops: withRetired(previous.crops, next.crops),
    productionUnits: withRetired(previous.productionUnits, next.productionUnits),
  };
}

function withRetired<Element extends { id: string }>(
  previous: readonly Element[],
  next: readonly Element[]
): Element[] {
  const missing = differenceBy(previous, next, (element) => element.id);
  return [...next, ...missing.map((element) => ({ ...element, retired: true }))];
}
