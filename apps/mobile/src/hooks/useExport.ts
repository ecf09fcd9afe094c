import type { ActionFilter } from '../db/types';
import { useWording } from '../i18n/wording';
import { type Book, fileNameOf } from '../recordBook/book';
import { readCsv, readPrintable } from '../recordBook/readBook';
import { useServices } from '../services/services';
import { useHolding } from './HoldingProvider';
import { type Command, useCommand } from './useCommand';
import { useUser } from './UserProvider';
import { useToday } from './useToday';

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
    const book: Book = { ...open, wording, filters, madeOn: today };
    const read = format === 'pdf' ? readPrintable : readCsv;
    const share = format === 'pdf' ? exporter.sharePdf : exporter.shareCsv;
    // One read, so that no sync moves an action from one page to another meanwhile.
    await share(fileNameOf(book), await database.read((sql) => read(sql, book, filter)));
  });
}
