import type { Fault, FieldDef, FieldValue, FieldValues } from '@xeira/domain';
import { FIELD, formatNumber, LIMITS, readNumber, readTimeOfDay } from '@xeira/domain';
import { mapValues } from 'es-toolkit';

import type { Entries } from '../../db/types';

/** What can be wrong with a field: a Finalise rule, or typing that cannot be read. */
export type FormFault =
  | Fault
  | Readonly<{ code: 'not_a_number' }>
  | Readonly<{ code: 'too_long' | 'too_many_elements'; limit: number }>
  | Readonly<{ code: 'ambiguous'; asDecimal: number; asThousands: number }>;

type Reading = Readonly<{ value?: FieldValue; fault?: FormFault }>;

export function toEntries(values: FieldValues): Entries {
  return mapValues(values, (value) => (typeof value === 'number' ? formatNumber(value) : value));
}

export function readEntry(field: FieldDef, entry: Entries[string] | undefined): Reading {
  // An unticked box is an answer where one is required.
  if (entry === undefined) return field.kind === 'bool' && field.required ? { value: false } : {};
  if (typeof entry === 'boolean') return { value: entry };

  const text = entry.trim();
  if (text === '') return {};
  if (text.length > LIMITS.textLength)
    return { fault: { code: 'too_long', limit: LIMITS.textLength } };
  if (field.kind === 'number') return readNumberEntry(text);
  if (field.key !== FIELD.startTime) return { value: text };

  const time = readTimeOfDay(text);
  return time ? { value: time } : { fault: { code: 'not_a_time' } };
}

function readNumberEntry(text: string): Reading {
  const reading = readNumber(text);
  switch (reading.kind) {
    case 'number':
      return { value: reading.value };
    case 'ambiguous':
      return {
        fault: {
          code: 'ambiguous',
          asDecimal: reading.asDecimal,
          asThousands: reading.asThousands,
        },
      };
    case 'unreadable':
      return { fault: { code: 'not_a_number' } };
  }
}
