import type { ElementRef, LandLabel } from '@xeira/domain';
import { chunk, groupBy } from 'es-toolkit';

import * as labels from '../db/repositories/labels';
import type { Link } from './link';
import { tryWrite } from './send';

type LabelDocument = Pick<LandLabel, 'kind' | 'name'> & Readonly<{ elementRefs: string }>;

const LABELS_PER_BATCH = 50;

/** The last upload wins. Each batch also changes the holding's mark, which other phones check. */
export async function uploadLabels(link: Link): Promise<void> {
  const { database, paths, system } = link;
  const unsent = groupBy(await database.read(labels.findUnsentLabels), (label) => label.holdingId);
  for (const [holdingId, ofHolding] of Object.entries(unsent)) {
    for (const batch of chunk(ofHolding, LABELS_PER_BATCH)) {
      const isWritten = await tryWrite(link, [
        ...batch.map(({ id, json }) => ({
          path: `${paths.labels(holdingId)}/${id}`,
          fields: json === null ? null : toDocument(JSON.parse(json) as LandLabel),
        })),
        { path: paths.labelsMark(holdingId), fields: { mark: system.newId() } },
      ]);
      if (isWritten) await database.write((sql) => labels.markLabelsSent(sql, batch));
    }
  }
}

export async function downloadLabels(
  { database, cloud, paths }: Link,
  holdingId: string
): Promise<void> {
  const latest = await cloud.read<{ mark: string }>(paths.labelsMark(holdingId));
  const known = await database.read((sql) => labels.readLabelsMark(sql, holdingId));
  if (!latest || latest.mark === known) return;

  const documents = await cloud.query<LabelDocument>({ collection: paths.labels(holdingId) });
  const all = documents.map(({ id, data }) => ({
    ...data,
    id,
    elementRefs: JSON.parse(data.elementRefs) as ElementRef[],
  }));
  await database.write((sql) => labels.replaceSentLabels(sql, holdingId, latest.mark, all));
}

function toDocument({ kind, name, elementRefs }: LandLabel): LabelDocument {
  return { kind, name, elementRefs: JSON.stringify(elementRefs) };
}
