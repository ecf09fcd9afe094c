import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Exporter } from '../services/files';

/** A4 landscape, in points. iOS takes its margins from here, and Android from the page's CSS. */
const PAGE = { width: 842, height: 595, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

const folder = (): Directory => new Directory(Paths.cache, 'exports');

function fileAt(name: string): File {
  folder().create({ idempotent: true });
  return new File(folder(), name);
}

export const exporter: Exporter = {
  async sharePdf(name, html) {
    const printed = await printToFileAsync({ html, ...PAGE });
    const file = fileAt(`${name}.pdf`);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv(name, text) {
    const file = fileAt(`${name}.csv`);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async clear() {
    if (folder().exists) folder().delete();
  },
};
