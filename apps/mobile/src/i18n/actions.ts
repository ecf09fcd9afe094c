import type {
  ActionType,
  FieldDef,
  FieldValue,
  FieldValues,
  HarvestInterval,
  Slot,
} from '@xeira/domain';
import { FIELD, formatNumber, keyOnLine, labelIn, linesInUse, slotsOf } from '@xeira/domain';
import { compact, omit } from 'es-toolkit';

import { formatLongDay, formatNumericDay } from './dates';
import type { Wording } from './wording';

export type FactText = Readonly<{ key: string; label: string; value: string }>;

export function typeName({ t, language }: Wording, type: ActionType | undefined): string {
  return type ? labelIn(language, type) : t('action.unknownType');
}

/** Without its unit. */
export function formatValue(
  { t, language }: Wording,
  field: FieldDef | undefined,
  value: FieldValue
): string {
  if (typeof value === 'number') return formatNumber(value);
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (field?.kind === 'date') return formatNumericDay(value);
  const option = field?.options?.find((each) => each.value === value);
  return option ? labelIn(language, option) : value;
}

export function slotLabel(
  { language }: Wording,
  { field, line }: Pick<Slot, 'field' | 'line'>
): string {
  return line === 1 ? labelIn(language, field) : `${labelIn(language, field)} (${line})`;
}

/** Every value of an action, with any that its type no longer defines at the end. */
export function describeValues(
  wording: Wording,
  type: ActionType | undefined,
  values: FieldValues
): FactText[] {
  const known = (type ? slotsOf(type, values) : []).flatMap(({ key, field, line }) => {
    const value = values[key];
    if (value === undefined) return [];
    const text = compact([formatValue(wording, field, value), field.unit]).join(' ');
    return { key, label: slotLabel(wording, { field, line }), value: text };
  });
  return [...known, ...describeStrayValues(wording, type, values)];
}

export function describeStrayValues(
  wording: Wording,
  type: ActionType | undefined,
  values: FieldValues
): FactText[] {
  const stray = omit(
    values,
    type ? slotsOf(type, values).map(({ key }) => key) : []
  ) as FieldValues;
  return Object.entries(stray).map(([key, value]) => ({
    key,
    label: wording.t('action.otherValue'),
    value: formatValue(wording, undefined, value),
  }));
}

/** A line for each product, such as "Cobrex 50: 2,5 kg/ha". */
export function describeDoses(wording: Wording, type: ActionType, values: FieldValues): string[] {
  const texts = new Map(
    describeValues(wording, type, values).map(({ key, value }) => [key, value])
  );
  const lines = linesInUse(type, values).map((line) => {
    const text = (key: string): string | undefined => texts.get(keyOnLine(key, line));
    const dose = text(FIELD.dose) && compact([text(FIELD.dose), text(FIELD.doseUnit)]).join(' ');
    return compact([text(FIELD.product), dose]).join(': ');
  });
  return compact(lines);
}

export function formatAmount({ amount, unit }: Readonly<{ amount: number; unit: string }>): string {
  return `${formatNumber(amount, 4)} ${unit}`;
}

export function describeDeadline({ t }: Wording, daysLeft: number): string {
  if (daysLeft < 0) return t('deadline.overdue');
  return daysLeft === 0 ? t('deadline.today') : t('deadline.left', { count: daysLeft });
}

export function describePoint({ t }: Wording, accuracyM: number | null): string {
  return accuracyM === null
    ? t('point.byHand')
    : t('point.byGps', { metres: Math.ceil(accuracyM) });
}

export function describeInterval(
  { t, language }: Wording,
  { safeFrom, treatedOn, product }: HarvestInterval
): { safeFrom: string; cause: string } {
  const day = formatLongDay(language, treatedOn);
  return {
    safeFrom: t('interval.safeFrom', { day: formatLongDay(language, safeFrom) }),
    cause: product ? t('interval.treatedWith', { product, day }) : t('interval.treated', { day }),
  };
}
