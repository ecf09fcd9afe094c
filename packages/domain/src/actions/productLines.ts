import { range } from 'es-toolkit';

import { LIMITS } from '../limits';
import { type ActionType, FIELD, type FieldDef } from './actionType';
import type { ActionContent, FieldValues } from './model';

export const LINE_NUMBERS: readonly number[] = range(1, LIMITS.productLines + 1);

/** One place for a value: a field, on one product line if the field repeats. */
export type Slot = Readonly<{ field: FieldDef; line: number; key: string }>;

type Filled = Readonly<Record<string, unknown>>;

/** Values stay flat: line 1 uses the bare key, and later ones a suffix, as in `dose_2`. */
export function keyOnLine(key: string, line: number): string {
  return line === 1 ? key : `${key}_${line}`;
}

/** Line 1, and every later line that holds any value. */
export function linesInUse(type: ActionType, values: Filled): number[] {
  const repeating = type.fields.filter((field) => field.repeats);
  return LINE_NUMBERS.filter(
    (line) => line === 1 || repeating.some(({ key }) => values[keyOnLine(key, line)] !== undefined)
  );
}

/** Each product line in use, then the fields that do not repeat. */
export function slotsOf(type: ActionType, values: Filled): Slot[] {
  const slotsOn = (line: number, repeats: boolean): Slot[] =>
    type.fields
      .filter((field) => Boolean(field.repeats) === repeats)
      .map((field) => ({ field, line, key: keyOnLine(field.key, line) }));
  return [...linesInUse(type, values).flatMap((line) => slotsOn(line, true)), ...slotsOn(1, false)];
}

/** One product line's values, under the keys of another: by default, the bare ones. */
export function lineValues<Value>(
  type: ActionType,
  values: Readonly<Record<string, Value>>,
  line: number,
  asLine = 1
): Record<string, Value> {
  return Object.fromEntries(
    type.fields.flatMap(({ key, repeats }) => {
      const value = values[keyOnLine(key, line)];
      return repeats && value !== undefined ? [[keyOnLine(key, asLine), value]] : [];
    })
  );
}

export function productNames(values: FieldValues): string[] {
  return LINE_NUMBERS.map((line) => values[keyOnLine(FIELD.product, line)]).filter(
    (name) => typeof name === 'string'
  );
}

export function searchableText({ notes, values }: ActionContent): string {
  return [notes, ...productNames(values)].join(' ');
}
