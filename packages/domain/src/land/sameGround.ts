import { range, uniqBy } from 'es-toolkit';

import { type Bounds, commonPart } from './bounds';
import { boundsOf, containsPoint, distanceToEdgeM, interiorPoint } from './geometry';
import type { LandIndex } from './landIndex';
import { elementKey, type ElementOf, type ElementRef, type Point, type Shape } from './model';

type Parcel = ElementOf<'enclosure' | 'cadastral'>;

const SAMPLES_PER_SIDE = 8;

/** Two surveys of one boundary differ by about this much. */
const SLIVER_M = 1;

export function isParcel(element: { kind: string } | undefined): element is Parcel {
  return element?.kind === 'enclosure' || element?.kind === 'cadastral';
}

/** The enclosures that a choice stands for, and its cadastral units. */
export function parcelsOf(land: LandIndex, refs: readonly ElementRef[]): Parcel[] {
  const cadastral = refs.filter(({ kind }) => kind === 'cadastral').map(land.find);
  return [...land.enclosuresOf(refs), ...cadastral.filter(isParcel)];
}

/** Every way, past or present, to choose some of the same ground: the choice itself included. */
export function onSameGround(land: LandIndex, refs: readonly ElementRef[]): ElementRef[] {
  const chosen = parcelsOf(land, refs);
  const chosenSet = new Set(chosen);
  const irregular = chosen.filter(mayOverlapEnclosures);
  const parcels = land.all
    .filter(isParcel)
    .filter(
      (parcel) =>
        chosenSet.has(parcel) ||
        (mayOverlapEnclosures(parcel) ? chosen : irregular).some((other) =>
          overlap(parcel.geometry, other.geometry)
        )
    );

  const enclosureIds = new Set(parcels.filter((p) => p.kind === 'enclosure').map(({ id }) => id));
  const crops = land.all.filter(
    (element) => element.kind === 'crop' && element.enclosureIds.some((id) => enclosureIds.has(id))
  );
  const cropIds = new Set(crops.map(({ id }) => id));
  const units = land.all.filter(
    (element) => element.kind === 'unit' && element.cropIds.some((id) => cropIds.has(id))
  );
  return uniqBy([...refs, ...parcels, ...crops, ...units], elementKey);
}

/** Today's enclosures never overlap one another. */
function mayOverlapEnclosures({ kind, retired = false }: Parcel): boolean {
  return kind === 'cadastral' || retired;
}

/** By sampling: clipping real parcels exactly is too slow for a form that answers as you tap. */
function overlap(one: Shape, other: Shape): boolean {
  const shared = commonPart(boundsOf(one), boundsOf(other));
  if (!shared) return false;
  const both = [one, other];
  return (
    containsPoint(other, interiorPoint(one)) ||
    containsPoint(one, interiorPoint(other)) ||
    samplesIn(shared).some(
      (point) =>
        both.every((shape) => containsPoint(shape, point)) &&
        both.every((shape) => distanceToEdgeM(point, shape) > SLIVER_M)
    )
  );
}

function samplesIn([west, south, east, north]: Bounds): Point[] {
  const steps = range(SAMPLES_PER_SIDE).map((step) => (step + 0.5) / SAMPLES_PER_SIDE);
  return steps.flatMap((up) =>
    steps.map((across) => ({
      lat: south + (north - south) * up,
      lng: west + (east - west) * across,
    }))
  );
}
