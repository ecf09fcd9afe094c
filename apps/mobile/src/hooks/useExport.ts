import { searchActions } from '../db/repositories/actionSearch';
import type { ActionFilter } from '../db/types';
import { useWording } from '../i18n/wording';
import { type Book, fileNameOf } from '../recordBook/book';
import { toCsv } from '../recordBook/csv';
import { toPrintable } from '../recordBook/printable';
import { useServices } from '../services/services';
import { useHolding } from './HoldingProvider';
import { type Command, useCommand } from './useCommand';
import { useUser } from './UserProvider';
import { useToday } from './useToday';

const NO_LIMIT = { limit: -1 };

/** Shares all that a filter selects. `filters` is that filter in words. */
export function useExport(
  filter: ActionFilter,
  filters: readonly string[]
): Command<'pdf' | 'csv'> {
  const { exporter } = useServices();
  const { database } = useUser().workspace;
  const open = useHolding();
  const wording = useWording();
  const today = useToday();

  return useCommand(async (format) => {
    const newestFirst = await database.read((sql) =>
      searchActions(sql, open.holding.id, filter, NO_LIMIT)
    );
    const actions = newestFirst.reverse();
    const from = filter.from ?? actions[0]?.date ?? today;
    const to = filter.to ?? actions.at(-1)?.date ?? today;
    const book: Book = { ...open, wording, actions, filters, from, to, madeOn: today };

    if (format === 'pdf') await exporter.sharePdf(fileNameOf(book), toPrintable(book));
    else await exporter.shareCsv(fileNameOf(book), toCsv(book));
  });
}
