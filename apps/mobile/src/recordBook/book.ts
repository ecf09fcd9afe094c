import type { Action, Day, FieldDef, Holding } from '@xeira/domain';
import { elementKey, labelIn, parcelsOf } from '@xeira/domain';
import { compact } from 'es-toolkit';

import type { Reference } from '../application/loadReference';
import { elementTitle, type NamedLand, officialReference } from '../i18n/land';
import type { Wording } from '../i18n/wording';

/** All that goes into a record book besides its actions. */
export type Book = Reference &
  NamedLand &
  Readonly<{
    wording: Wording;
    holding: Holding;
    madeOn: Day;
    /** The filters in words, so that a reader can tell a part of the record from the whole. */
    filters: readonly string[];
  }>;

export type LandLine = Readonly<{ reference: string; name?: string }>;

/** A line for each parcel, with crops and units spelt out as their enclosures. */
export function landLines(book: Book, { elementRefs }: Action): LandLine[] {
  const parcels = parcelsOf(book.land, elementRefs).map((parcel) => ({
    reference: officialReference(parcel),
    name: book.names.get(elementKey(parcel)),
  }));
  const withoutParcels = elementRefs
    .filter((ref) => parcelsOf(book.land, [ref]).length === 0)
    .map((ref) => ({ reference: elementTitle(book.wording, book, ref) }));
  return [...parcels, ...withoutParcels];
}

/** The status, and whatever else keeps the entry from being the registry's own. */
export function standingOf({ t }: Wording, action: Action): string[] {
  return compact([
    t(`status.${action.status}`),
    action.syncError && t('concern.rejected'),
    action.conflictOf && t('concern.conflict'),
    action.syncState !== 'synced' && t('book.unsent'),
  ]);
}

export function columnOf({ wording }: Book, field: FieldDef): string {
  const label = labelIn(wording.language, field);
  return field.unit ? `${label} (${field.unit})` : label;
}

export function fileNameOf({ wording, holding, madeOn }: Book): string {
  return [wording.t('book.fileName'), holding.registryCode.replace(/\W/g, ''), madeOn].join('-');
}
