import { type ActionDocument, copyIn, type FeedSpan, type Identified } from '@xeira/domain';
import { chunk, compact, range } from 'es-toolkit';

import { findActions, putActions } from '../db/repositories/actions';
import { advanceFeed, readFeedSequence } from '../db/repositories/holdings';
import type { CloudQuery } from '../services/cloud';
import type { Link } from './link';
import { mergeCopy } from './merge';

type FeedDocument = Identified<ActionDocument>;

const COPIES_PER_PAGE = 500;
const PAGES_AT_ONCE = 4;

/** Reads the copies that the phone lacks, up to a sequence number. Progress is kept page by page. */
export async function readFeed(link: Link, holdingId: string, through: number): Promise<void> {
  const known = await link.database.read((sql) => readFeedSequence(sql, holdingId));
  const spans = range(known, through, COPIES_PER_PAGE).map((after) => ({
    holdingId,
    after,
    through: Math.min(after + COPIES_PER_PAGE, through),
  }));
  for (const group of chunk(spans, PAGES_AT_ONCE)) {
    const pages = await Promise.all(
      group.map(async (span) => ({
        span,
        documents: await link.cloud.query<ActionDocument>(queryFor(link, span)),
      }))
    );
    for (const { span, documents } of pages) await store(link, span, documents);
  }
}

/** Stores copies as the server writes them. Returns the function that stops it. */
export async function watchFeed(link: Link, holdingId: string): Promise<() => void> {
  let after = await link.database.read((sql) => readFeedSequence(sql, holdingId));
  const query = queryFor(link, { holdingId, after, through: Number.MAX_SAFE_INTEGER });
  return link.cloud.watch<ActionDocument>(query, (documents) => {
    const span = { holdingId, after, through: Math.max(after, ...documents.map(sequenceOf)) };
    after = span.through;
    store(link, span, documents).catch(link.system.reportError);
  });
}

function queryFor({ paths }: Link, { holdingId, after, through }: FeedSpan): CloudQuery {
  return {
    collection: paths.actions,
    where: [
      ['holdingId', '==', holdingId],
      ['registry.sequence', '>', after],
      ['registry.sequence', '<=', through],
    ],
  };
}

function sequenceOf({ data }: FeedDocument): number {
  return data.registry?.sequence ?? 0;
}

function store(
  { database, system }: Link,
  span: FeedSpan,
  documents: readonly FeedDocument[]
): Promise<void> {
  return database.write(async (sql) => {
    // A slow page that another read has overtaken could bring back an action deleted since.
    const reached = await readFeedSequence(sql, span.holdingId);
    const copies = compact(documents.filter((each) => sequenceOf(each) > reached).map(copyIn));
    const known = await findActions(
      sql,
      copies.map(({ localId }) => localId)
    );
    const byId = new Map(known.map((action) => [action.localId, action]));
    await putActions(
      sql,
      copies.flatMap((copy) => mergeCopy(byId.get(copy.localId), copy, system))
    );
    await advanceFeed(sql, span);
  });
}
