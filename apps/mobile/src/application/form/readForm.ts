import type {
  ActionContent,
  ActionType,
  ElementRef,
  FieldValue,
  FieldValues,
  LandIndex,
  Problem,
} from '@xeira/domain';
import { cropName, FIELD, LIMITS, slotsOf, toHectares } from '@xeira/domain';
import { uniq } from 'es-toolkit';

import type { ActionForm, Entries } from '../../db/types';
import { type FormFault, readEntry, toEntries } from './entries';

type FormPath = Problem['path'] | 'notes';

export type FormFaults = Partial<Record<FormPath, FormFault>>;

export type FormReading = Readonly<{
  /** What each field shows: the user's own entry, or else its default. */
  entries: Entries;
  content: ActionContent;
  /** Typing that cannot be stored as it is. It blocks a draft too, which would lose it. */
  faults: FormFaults;
}>;

type Context = Readonly<{ type: ActionType; land: LandIndex; carried: FieldValues }>;

export function readForm(form: ActionForm, { type, land, carried }: Context): FormReading {
  const { date, elementRefs, point } = form;
  const entries = {
    ...toEntries({ ...carried, ...valuesFromLand(land, elementRefs) }),
    ...form.entriesByType[type.code],
  };

  const values: Record<string, FieldValue> = {};
  const faults: FormFaults = {};
  for (const { field, key } of slotsOf(type, entries)) {
    const { value, fault } = readEntry(field, entries[key]);
    if (value !== undefined) values[key] = value;
    if (fault) faults[`values.${key}`] = fault;
  }

  const notes = form.notes.trim();
  if (notes.length > LIMITS.notesLength)
    faults.notes = { code: 'too_long', limit: LIMITS.notesLength };
  if (elementRefs.length > LIMITS.elementsPerAction) {
    faults.elementRefs = { code: 'too_many_elements', limit: LIMITS.elementsPerAction };
  }

  const { lat = null, lng = null, accuracyM: gpsAccuracyM = null } = point ?? {};
  const content = { typeCode: type.code, date, elementRefs, lat, lng, gpsAccuracyM, values, notes };
  return { entries, content, faults };
}

/** The defaults that follow the choice of land until the user types over them. */
export function valuesFromLand(land: LandIndex, refs: readonly ElementRef[]): FieldValues {
  const hectares = toHectares(land.areaM2(refs));
  const crops = uniq(land.cropsOn(refs).map(cropName)).join(', ');
  return {
    ...(hectares > 0 && { [FIELD.area]: hectares, [FIELD.treatedArea]: hectares }),
    ...(crops !== '' && crops.length <= LIMITS.textLength && { [FIELD.crop]: crops }),
  };
}
