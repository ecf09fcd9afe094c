import type { ActionType, Problem, Refusal } from '@xeira/domain';
import { formatNumber, keyOnLine, LINE_NUMBERS } from '@xeira/domain';
import { mapValues } from 'es-toolkit';

import type { FormFault } from '../application/form/entries';
import { slotLabel } from './actions';
import type { Wording } from './wording';

export function describeFault({ t }: Wording, { code, ...numbers }: FormFault): string {
  const replace = mapValues(numbers as Record<string, number>, (value) => formatNumber(value));
  return t(`fault.${code}`, { replace });
}

export function describeRefusal(
  wording: Wording,
  type: ActionType | undefined,
  refusal: Refusal
): string {
  switch (refusal.cause) {
    case 'registry':
      return refusal.message || wording.t('refusal.no_reason');
    case 'rules':
      return refusal.problems
        .map(
          ({ path, ...fault }) =>
            `${pathLabel(wording, type, path)}: ${describeFault(wording, fault)}`
        )
        .join('\n');
    default:
      return wording.t(`refusal.${refusal.cause}`);
  }
}

function pathLabel(wording: Wording, type: ActionType | undefined, path: Problem['path']): string {
  if (path === 'date') return wording.t('action.date');
  if (path === 'elementRefs') return wording.t('action.land');
  const slot = type?.fields
    .flatMap((field) => LINE_NUMBERS.map((line) => ({ field, line })))
    .find(({ field, line }) => path === `values.${keyOnLine(field.key, line)}`);
  return slot ? slotLabel(wording, slot) : wording.t('action.otherValue');
}
