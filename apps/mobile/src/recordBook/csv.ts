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

/** Takes actions a page at a time, the oldest first, and keeps only their text. */
type CsvWriter = Readonly<{ add: (actions: readonly Action[]) => void; text: () => string }>;

/** For a Spanish spreadsheet: semicolons and decimal commas. Each product has a row of its own. */
export function startCsv(book: Book, typeCodes: readonly string[]): CsvWriter {
  const { t } = book.wording;
  const types = book.types.filter(({ code }) => typeCodes.includes(code));
  // Types share a column where a field has the same label and unit.
  const columns = uniq(types.flatMap(({ fields }) => fields.map((field) => columnOf(book, field))));
  const fieldsByType = new Map(
    types.map(({ code, fields }) => [
      code,
      columns.map((column) => fields.find((field) => columnOf(book, field) === column)),
    ])
  );
  const noFields = columns.map(() => undefined);

  const headings = [
    ...COMMON.map((name) => t(`book.column.${name}`)),
    ...columns,
    t('action.notes'),
  ];
  const pieces = [BYTE_ORDER_MARK + toText([headings])];
  let entries = 0;
  return {
    add(actions) {
      const rows = actions.flatMap((action) =>
        rowsOf(book, fieldsByType.get(action.typeCode) ?? noFields, action, ++entries)
      );
      pieces.push(toText(rows));
    },
    text: () => pieces.join('\r\n'),
  };
}

/** Row by row: the library grows its text cell by cell, and an engine keeps every such step. */
function toText(rows: string[][]): string {
  return rows.map((row) => unparse([row], { delimiter: ';' })).join('\r\n');
}

/** `fields` has the field that fills each column, where the action's type has one. */
function rowsOf(
  book: Book,
  fields: readonly (FieldDef | undefined)[],
  action: Action,
  entry: number
): string[][] {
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
    const cells = fields.map((field) => (field ? cellOf(book, action, field, line) : ''));
    return [...common, String(line), ...cells, notes];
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
