import { sum } from 'es-toolkit';

import type { Reader } from '../db/database';
import { countByType, searchActions } from '../db/repositories/actionSearch';
import type { ActionFilter } from '../db/types';
import type { Book } from './book';
import { startCsv } from './csv';
import { toPrintable } from './printable';

const PAGE_SIZE = 500;

const NO_LIMIT = { limit: -1 };

/** In pages, since years of actions at once would fill a phone's memory and freeze its screen. */
export async function readCsv(sql: Reader, book: Book, filter: ActionFilter): Promise<string> {
  const { id } = book.holding;
  const counts = await countByType(sql, id, filter);
  const csv = startCsv(book, Object.keys(counts));
  for (let left = sum(Object.values(counts)); left > 0; left -= PAGE_SIZE) {
    const limit = Math.min(left, PAGE_SIZE);
    csv.add((await searchActions(sql, id, filter, { limit, offset: left - limit })).reverse());
  }
  return csv.text();
}

export async function readPrintable(
  sql: Reader,
  book: Book,
  filter: ActionFilter
): Promise<string> {
  const newestFirst = await searchActions(sql, book.holding.id, filter, NO_LIMIT);
  return toPrintable(book, newestFirst.reverse(), filter);
}
