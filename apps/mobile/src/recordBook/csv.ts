import type { Action, FieldDef } from '@xeira/domain';
import { FIELD, formatNumber, keyOnLine, linesInUse, toHectares } from '@xeira/domain';
import { compact, uniq } from 'es-toolkit';
import { unparse } from 'papaparse';

import { typeOf } from '../application/loadReference';
import { describeStrayValues, formatValue, typeName } from '../i18n/actions';
import { formatNumericDay } from '../i18n/dates';
import { type Book, columnOf, landLines, standingOf } from './book';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run as a formula, or rewrite as a number, date or time. */
const FORMULA = /^\s*[=+\-@]/;
const NUMBER_LIKE = /^(0\d+|\d{12,}|\d+e\d+|\d{1,4}([-/.:]\d{1,4}){1,2})$/i;

const COMMON = [
  'entry',
  'holding',
  'date',
  'type',
  'standing',
  'references',
  'names',
  'area',
  'line',
] as const;

/** For a Spanish spreadsheet: semicolons and decimal commas. Each product has a row of its own. */
export function toCsv(book: Book): string {
  const { t } = book.wording;
  const usedTypes = new Set(book.actions.map(({ typeCode }) => typeCode));
  // Types share a column where a field has the same label and unit.
  const columns = uniq(
    book.types
      .filter(({ code }) => usedTypes.has(code))
      .flatMap((type) => type.fields.map((field) => columnOf(book, field)))
  );
  const fields = [...COMMON.map((name) => t(`book.column.${name}`)), ...columns, t('action.notes')];
  const data = book.actions.flatMap((action, index) => rowsOf(book, columns, action, index + 1));
  return BYTE_ORDER_MARK + unparse({ fields, data }, { delimiter: ';' });
}

function rowsOf(book: Book, columns: readonly string[], action: Action, entry: number): string[][] {
  const { wording } = book;
  const type = typeOf(book, action.typeCode);
  const land = landLines(book, action);
  const common = [
    String(entry),
    asText(book.holding.registryCode),
    formatNumericDay(action.date),
    asText(typeName(wording, type)),
    standingOf(wording, action).join(', '),
    asText(land.map(({ reference }) => reference).join(', ')),
    asText(compact(land.map(({ name }) => name)).join(', ')),
    formatNumber(toHectares(book.land.areaM2(action.elementRefs))),
  ];
  const stray = describeStrayValues(wording, type, action.values).map(
    ({ label, value }) => `${label}: ${value}`
  );
  const notes = asText(compact([action.notes, ...stray]).join('\n'));

  return (type ? linesInUse(type, action.values) : [1]).map((line) => {
    const cells = new Map(
      type?.fields.map((field) => [columnOf(book, field), cellOf(book, action, field, line)])
    );
    return [...common, String(line), ...columns.map((column) => cells.get(column) ?? ''), notes];
  });
}

function cellOf({ wording }: Book, { values }: Action, field: FieldDef, line: number): string {
  const value = values[keyOnLine(field.key, field.repeats ? line : 1)];
  if (value === undefined) return '';
  const text = formatValue(wording, field, value);
  // A draft's date or time has passed no rule yet, and may hold any text.
  const isMoment = field.kind === 'date' || field.key === FIELD.startTime;
  return typeof value === 'number' || (isMoment && !FORMULA.test(text)) ? text : asText(text);
}

function asText(text: string): string {
  return FORMULA.test(text) || NUMBER_LIKE.test(text) ? `'${text}` : text;
}
