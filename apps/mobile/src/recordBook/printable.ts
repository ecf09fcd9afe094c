import {
  type Action,
  type ActionType,
  FIELD,
  type FieldDef,
  keyOnLine,
  linesInUse,
} from '@xeira/domain';
import { groupBy, omit } from 'es-toolkit';

import { typeOf } from '../application/loadReference';
import type { ActionFilter } from '../db/types';
import { describeValues, formatValue, typeName } from '../i18n/actions';
import { formatNumericDay } from '../i18n/dates';
import { formatArea } from '../i18n/land';
import { joinParts } from '../i18n/wording';
import { type Book, columnOf, landLines, standingOf } from './book';
import { type Markup, markup } from './markup';

/** A phone's print engine runs out of memory on a much longer book. */
export const MAX_PRINTED_ACTIONS = 3000;

/** A table with more fields than this gathers the lesser ones in one cell. */
const MAX_OWN_COLUMNS = 5;

const STYLE = markup`
  @page { size: A4 landscape; margin: 12mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
  body { font: 8.5pt/1.35 Helvetica, Arial, sans-serif; color: #1a211b; margin: 0 1pt; }
  header { border-bottom: 2pt solid #1d6b3c; padding-bottom: 6pt; }
  h1 { font-size: 18pt; margin: 0 0 4pt; color: #1d6b3c; }
  h2 { font-size: 12pt; margin: 0; }
  p { margin: 2pt 0; font-size: 10pt; }
  table { width: 100%; border-collapse: collapse; }
  tbody { break-inside: avoid; }
  th, td { border: 0.5pt solid #80867a; padding: 3pt 4pt; text-align: left; vertical-align: top; }
  th { background: #dbebd8; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  .title { border: none; padding: 14pt 0 4pt; }
  .whole { white-space: nowrap; }
  .text { white-space: pre-wrap; overflow-wrap: anywhere; min-width: 20mm; }
  .provisional { font-weight: bold; text-transform: uppercase; color: #a8231b; }`;

/** The record book as a page to print: a table for each type, and a line for each product. */
export function toPrintable(
  book: Book,
  oldestFirst: readonly Action[],
  { from = oldestFirst[0]?.date, to = oldestFirst.at(-1)?.date }: Pick<ActionFilter, 'from' | 'to'>
): string {
  const { wording, holding, filters, madeOn } = book;
  const { t, language } = wording;
  const period = t('book.period', {
    from: formatNumericDay(from ?? madeOn),
    to: formatNumericDay(to ?? madeOn),
  });
  const tables = Object.entries(groupBy(oldestFirst, ({ typeCode }) => typeCode)).map(
    ([code, actions]) => tableOf(book, typeOf(book, code), actions)
  );
  return markup`<!doctype html>
    <html lang="${language}">
    <head><meta charset="utf-8"><title>${t('book.title')}</title><style>${STYLE}</style></head>
    <body>
      <header>
        <h1>${t('book.title')}</h1>
        <p><b>${holding.name}</b> · ${joinParts(holding.registryCode, holding.municipality)}</p>
        <p>${joinParts(period, t('list.count', { count: oldestFirst.length }), t('book.madeOn', { day: formatNumericDay(madeOn) }))}</p>
        ${filters.length > 0 && markup`<p>${t('book.filters', { filters: joinParts(...filters) })}</p>`}
      </header>
      ${tables}
    </body>
    </html>`.html;
}

function tableOf(book: Book, type: ActionType | undefined, actions: readonly Action[]): Markup {
  const { t } = book.wording;
  const used = (type?.fields ?? []).filter(
    ({ key, repeats }) => repeats === true || actions.some(({ values }) => key in values)
  );
  const isMain = ({ key, required, repeats = false }: FieldDef): boolean =>
    required || repeats || key === FIELD.product;
  const columns = used.length > MAX_OWN_COLUMNS ? used.filter(isMain) : used;
  const headings = [
    t('book.column.date'),
    t('book.column.references'),
    t('book.column.landArea'),
    ...columns.map((field) => columnOf(book, field)),
    t('book.column.details'),
    t('book.column.standing'),
  ];
  // The title is in the table's head, so that it repeats on every page.
  return markup`<table>
      <thead>
        <tr><td class="title" colspan="${headings.length}"><h2>${typeName(book.wording, type)}</h2></td></tr>
        <tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr>
      </thead>
      ${actions.map((action) => entryOf(book, type, columns, action))}
    </table>`;
}

function entryOf(
  book: Book,
  type: ActionType | undefined,
  columns: readonly FieldDef[],
  action: Action
): Markup {
  const { wording } = book;
  const lines = type ? linesInUse(type, action.values) : [1];
  const spanning = (style: string, content: Markup[] | string): Markup =>
    markup`<td class="${style}" rowspan="${lines.length}">${content}</td>`;

  function cellOf(field: FieldDef, line: number): Markup | false {
    const value = action.values[keyOnLine(field.key, line)];
    const text = value === undefined ? '' : formatValue(wording, field, value);
    const style = field.kind === 'text' ? 'text' : '';
    return field.repeats
      ? markup`<td class="${style}">${text}</td>`
      : line === 1 && spanning(style, text);
  }

  const shownKeys = lines.flatMap((line) => columns.map(({ key }) => keyOnLine(key, line)));
  const details = describeValues(wording, type, omit(action.values, shownKeys));
  const isProvisional = action.status === 'draft' || action.syncState !== 'synced';
  const before = [
    spanning('whole', formatNumericDay(action.date)),
    spanning(
      '',
      landLines(book, action).map(
        ({ reference, name }) => markup`<div>${reference} <i>${name}</i></div>`
      )
    ),
    spanning('whole', formatArea(book.land.areaM2(action.elementRefs))),
  ];
  const after = [
    spanning('text', [
      markup`${joinParts(...details.map(({ label, value }) => `${label}: ${value}`))}`,
      markup`<div><i>${action.notes}</i></div>`,
    ]),
    spanning(isProvisional ? 'provisional' : '', standingOf(wording, action).join(', ')),
  ];
  const rows = lines.map(
    (line) =>
      markup`<tr>${line === 1 && before}${columns.map((field) => cellOf(field, line))}${line === 1 && after}</tr>`
  );
  return markup`<tbody>${rows}</tbody>`;
}
