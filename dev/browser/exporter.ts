import type { Exporter } from '@xeira/mobile/src/services/files';

const FRAME_ID = 'record-book';

const removeFrame = (): void => document.getElementById(FRAME_ID)?.remove();

/** A download for the CSV, and the print dialog, with its "Save as PDF", for the record book. */
export const exporter: Exporter = {
  async sharePdf(name, html) {
    removeFrame();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      title: name,
      srcdoc: html,
      hidden: true,
    });
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },

  async shareCsv(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: `${name}.csv` }).click();
    URL.revokeObjectURL(href);
  },

  clear: async () => removeFrame(),
};
