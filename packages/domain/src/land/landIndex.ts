import { sumBy, uniq } from 'es-toolkit';

import type { ElementKind, ElementOf, ElementRef, Land, LandElement } from './model';
import { elementKey } from './model';

const M2_PER_HA = 10_000;

/** Areas are summed and compared in whole m², where 1.2 ha + 1.4 ha is exactly 2.6 ha. */
export function toSquareMetres(hectares: number): number {
  return Math.round(hectares * M2_PER_HA);
}

export function toHectares(squareMetres: number): number {
  return squareMetres / M2_PER_HA;
}

export type LandIndex = Readonly<{
  version: string;
  all: readonly LandElement[];
  /** The elements that are in the holding today. */
  present: readonly LandElement[];
  /** Finds retired elements too. */
  find: <Kind extends ElementKind>(ref: { kind: Kind; id: string }) => ElementOf<Kind> | undefined;
  /** A crop or a unit stands for its enclosures. None comes twice. */
  enclosuresOf: (refs: readonly ElementRef[]) => ElementOf<'enclosure'>[];
  /** Cadastral units overlap enclosures, so they count only in a choice that has none. */
  areaM2: (refs: readonly ElementRef[]) => number;
  /** The crops of the latest campaign on the chosen land. */
  cropsOn: (refs: readonly ElementRef[]) => ElementOf<'crop'>[];
}>;

export function indexLand(land: Land): LandIndex {
  const elements = elementsOf(land);
  const present = elements.filter((element) => !element.retired);
  const byKey = new Map(elements.map((element) => [elementKey(element), element]));
  const latestCrops = latestCropsByEnclosure(present);

  function find<Kind extends ElementKind>(ref: {
    kind: Kind;
    id: string;
  }): ElementOf<Kind> | undefined {
    return byKey.get(elementKey(ref)) as ElementOf<Kind> | undefined;
  }

  function findAll<Kind extends ElementKind>(
    kind: Kind,
    ids: readonly string[]
  ): ElementOf<Kind>[] {
    return uniq(ids)
      .map((id) => find({ kind, id }))
      .filter((element) => element !== undefined);
  }

  function cropsIn({ kind, id }: ElementRef): ElementOf<'crop'>[] {
    if (kind === 'unit') return findAll('crop', find({ kind, id })?.cropIds ?? []);
    return kind === 'crop' ? findAll(kind, [id]) : [];
  }

  function enclosuresOf(refs: readonly ElementRef[]): ElementOf<'enclosure'>[] {
    const ids = refs.flatMap((ref) =>
      ref.kind === 'enclosure' ? ref.id : cropsIn(ref).flatMap((crop) => crop.enclosureIds)
    );
    return findAll('enclosure', ids);
  }

  function areaM2(refs: readonly ElementRef[]): number {
    const enclosures = enclosuresOf(refs);
    const cadastralIds = refs.filter((ref) => ref.kind === 'cadastral').map((ref) => ref.id);
    const counted: { areaHa: number }[] =
      enclosures.length > 0 ? enclosures : findAll('cadastral', cadastralIds);
    return sumBy(counted, (element) => toSquareMetres(element.areaHa));
  }

  function cropsOn(refs: readonly ElementRef[]): ElementOf<'crop'>[] {
    return uniq(
      refs.flatMap((ref) =>
        ref.kind === 'enclosure' ? (latestCrops.get(ref.id) ?? []) : cropsIn(ref)
      )
    );
  }

  return { version: land.version, all: elements, present, find, enclosuresOf, areaM2, cropsOn };
}

export function isInHolding(land: LandIndex, ref: ElementRef): boolean {
  const element = land.find(ref);
  return element !== undefined && !element.retired;
}

function elementsOf(land: Land): LandElement[] {
  return [
    ...land.enclosures.map((element) => ({ ...element, kind: 'enclosure' as const })),
    ...land.cadastralUnits.map((element) => ({ ...element, kind: 'cadastral' as const })),
    ...land.crops.map((element) => ({ ...element, kind: 'crop' as const })),
    ...land.productionUnits.map((element) => ({ ...element, kind: 'unit' as const })),
  ];
}

function latestCropsByEnclosure(
  elements: readonly LandElement[]
): Map<string, ElementOf<'crop'>[]> {
  const latest = new Map<string, ElementOf<'crop'>[]>();
  for (const crop of elements.filter((element) => element.kind === 'crop')) {
    for (const id of crop.enclosureIds) {
      const known = latest.get(id) ?? [];
      const campaign = known[0]?.campaign ?? 0;
      if (crop.campaign > campaign) latest.set(id, [crop]);
      else if (crop.campaign === campaign) known.push(crop);
    }
  }
  return latest;
}
