import { type ActionDocument, copyIn, type FeedSpan, type Identified } from '@xeira/domain';
import { compact } from 'es-toolkit';

import { findActions, putActions } from '../db/repositories/actions';
import { advanceFeed, readFeedSequence } from '../db/repositories/holdings';
import type { CloudQuery } from '../services/cloud';
import type { Link } from './link';
import { mergeCopy } from './merge';

type FeedDocument = Identified<ActionDocument>;

const COPIES_PER_PAGE = 1000;

const SEQUENCE = 'registry.sequence';

/** Reads the copies that the phone lacks, up to a sequence number. Progress is kept page by page. */
export async function readFeed(link: Link, holdingId: string, latest: number): Promise<void> {
  async function pageAfter(after: number): Promise<FeedDocument[]> {
    if (after >= latest) return [];
    const query = queryFor(link, holdingId, after);
    return link.cloud.page({ ...query, risingBy: SEQUENCE, limit: COPIES_PER_PAGE });
  }

  let after = await link.database.read((sql) => readFeedSequence(sql, holdingId));
  let documents = await pageAfter(after);
  while (documents.length > 0) {
    const span = spanOf(holdingId, after, documents);
    after = span.through;
    [documents] = await Promise.all([pageAfter(after), store(link, span, documents)]);
  }
}

/** Stores copies as the server writes them. Returns the function that stops it. */
export async function watchFeed(link: Link, holdingId: string): Promise<() => void> {
  let after = await link.database.read((sql) => readFeedSequence(sql, holdingId));
  return link.cloud.watch<ActionDocument>(queryFor(link, holdingId, after), (documents) => {
    const span = spanOf(holdingId, after, documents);
    after = span.through;
    store(link, span, documents).catch(link.system.reportError);
  });
}

function queryFor({ paths }: Link, holdingId: string, after: number): CloudQuery {
  return {
    collection: paths.actions,
    where: [
      ['holdingId', '==', holdingId],
      [SEQUENCE, '>', after],
    ],
  };
}

/** It ends at the last copy that came, never at the last that was asked for. */
function spanOf(holdingId: string, after: number, documents: readonly FeedDocument[]): FeedSpan {
  return { holdingId, after, through: Math.max(after, ...documents.map(sequenceOf)) };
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
