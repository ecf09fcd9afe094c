import type { ElementRef, LandIndex, Point } from '@xeira/domain';
import { distanceToShapeM } from '@xeira/domain';

import type { Fix } from '../services/location';
import { nearestParcel, shapesOf } from './atlas';

export const WORST_ACCURACY_M = 50;

const FRESH_MS = 30_000;
const BUFFER_M = 20;

export function isFresh(fix: Fix, now: Date): boolean {
  return now.getTime() - fix.takenAtMs <= FRESH_MS;
}

export function isAccurate({ accuracyM }: Fix): boolean {
  // iOS reports an invalid fix with a negative accuracy.
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M;
}

/** The parcel where the user stands, as far as a fix can tell. */
export function landUnderfoot(land: LandIndex, fix: Fix | null): ElementRef[] {
  return fix && isAccurate(fix) ? nearestParcel(land, fix, fix.accuracyM ?? 0) : [];
}

/** Metres from a point to the nearest of the chosen land. Null if that is within the buffer. */
export function strayDistanceM(
  land: LandIndex,
  refs: readonly ElementRef[],
  point: Point
): number | null {
  const units = refs.map(land.find).filter((element) => element?.kind === 'unit');
  const distances = [...shapesOf(land, refs), ...units].map(({ geometry }) =>
    distanceToShapeM(point, geometry)
  );
  const nearest = Math.min(...distances);
  return distances.length > 0 && nearest > BUFFER_M ? nearest : null;
}
