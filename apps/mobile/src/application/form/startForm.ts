import type { Action, FieldValues } from '@xeira/domain';
import { contentOf, linesInUse, slotsOf } from '@xeira/domain';
import { mapValues, omit, omitBy } from 'es-toolkit';

import type { ActionForm } from '../../db/types';
import { type Reference, typeOf } from '../loadReference';
import { toEntries } from './entries';
import { valuesFromLand } from './readForm';

type Blank = Pick<ActionForm, 'localId' | 'holdingId' | 'date' | 'elementRefs'>;

export function newForm(blank: Blank): ActionForm {
  return {
    ...blank,
    basedOn: null,
    typeCode: null,
    point: null,
    entriesByType: {},
    lineCount: 1,
    notes: '',
  };
}

export function editForm(action: Action, reference: Reference): ActionForm {
  const { localId, holdingId, date, lat, lng, gpsAccuracyM, notes } = action;
  return {
    ...filledFrom(action, action.values, reference),
    localId,
    holdingId,
    date,
    notes,
    basedOn: contentOf(action),
    point: lat === null || lng === null ? null : { lat, lng, accuracyM: gpsAccuracyM },
  };
}

/** The same work on another day: without the old point, notes or anything observed then. */
export function duplicateForm(blank: Blank, action: Action, reference: Reference): ActionForm {
  const type = typeOf(reference, action.typeCode);
  const observed = (type ? slotsOf(type, action.values) : [])
    .filter(({ field }) => field.observed === true || field.kind === 'date')
    .map(({ key }) => key);
  return { ...newForm(blank), ...filledFrom(action, omit(action.values, observed), reference) };
}

function filledFrom(
  { typeCode, elementRefs }: Action,
  values: FieldValues,
  reference: Reference
): Pick<ActionForm, 'typeCode' | 'elementRefs' | 'entriesByType' | 'lineCount'> {
  const type = typeOf(reference, typeCode);
  const defaults = valuesFromLand(reference.land, elementRefs);
  // What was left empty stays empty, and what equals its default goes on following the land.
  const stated = { ...mapValues(defaults, () => ''), ...values };
  const entries = toEntries(omitBy(stated, (value, key) => value === defaults[key]) as FieldValues);
  const lineCount = type ? Math.max(...linesInUse(type, values)) : 1;
  return { typeCode, elementRefs, entriesByType: { [typeCode]: entries }, lineCount };
}
