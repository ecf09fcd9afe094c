import type { ElementRef, LandElement, LandIndex } from '@xeira/domain';
import { cropName, elementKey, formatNumber, sigpacReference, toHectares } from '@xeira/domain';

import { joinParts, type Wording } from './wording';

/** A holding's land, with the names that the farmer has given it, by `elementKey`. */
export type NamedLand = Readonly<{ land: LandIndex; names: ReadonlyMap<string, string> }>;

export function formatArea(squareMetres: number): string {
  return `${formatNumber(toHectares(squareMetres), 4)} ha`;
}

export function elementTitle({ t }: Wording, { land, names }: NamedLand, ref: ElementRef): string {
  const name = names.get(elementKey(ref));
  if (name) return name;
  const element = land.find(ref);
  if (!element) return t('land.unknown');
  if (element.kind !== 'enclosure') return officialReference(element);
  const { polygon, parcel, enclosure } = element;
  return `${t('land.kind.enclosure')} ${polygon}-${parcel}-${enclosure}`;
}

/** What an inspector would look it up by. */
export function officialReference(element: LandElement): string {
  switch (element.kind) {
    case 'enclosure':
      return sigpacReference(element);
    case 'cadastral':
      return element.cadastralRef;
    case 'crop':
      return cropName(element);
    case 'unit':
      return element.name;
  }
}

export function elementDetail({ t }: Wording, { land, names }: NamedLand, ref: ElementRef): string {
  const element = land.find(ref);
  if (!element) return t(`land.kind.${ref.kind}`);
  const area = formatArea(land.areaM2([ref]));
  const retired = element.retired && t('land.retired');
  if (element.kind === 'enclosure') {
    return joinParts(sigpacReference(element), area, ...land.cropsOn([ref]).map(cropName), retired);
  }
  const count = land.enclosuresOf([ref]).length;
  return joinParts(
    t(`land.kind.${ref.kind}`),
    names.has(elementKey(ref)) && officialReference(element),
    count > 0 && t('land.enclosures', { count }),
    area,
    retired
  );
}

/** The first few elements by name, and how many more there are. */
export function landSummary(
  wording: Wording,
  named: NamedLand,
  refs: readonly ElementRef[],
  shown = 1
): string {
  if (refs.length === 0) return wording.t('land.none');
  const titles = refs
    .slice(0, shown)
    .map((ref) => elementTitle(wording, named, ref))
    .join(', ');
  const more = refs.length - shown;
  return more > 0 ? wording.t('land.andMore', { titles, more }) : titles;
}

/** An unknown code is shown as it comes. */
export function describeUse({ t }: Wording, code: string): string {
  const name = t(`useCode.${code}`, { defaultValue: '' });
  return joinParts(code, name);
}
