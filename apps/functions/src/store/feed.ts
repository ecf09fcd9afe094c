import type { ActionDocument, FeedSpan, RegistryCopy } from '@xeira/domain';
import { inBatches, packContent } from '@xeira/domain';
import { orderBy, uniqBy } from 'es-toolkit';

import type { ReadAll, Write } from './documents';
import type { UserStore } from './userStore';

/** How far Firestore has followed the registry for one holding. */
export type Feed = Readonly<{
  landVersion: string | null;
  registryCursor: string | null;
  /** The number of the last copy written. */
  sequence: number;
}>;

const NEW_FEED: Feed = { landVersion: null, registryCursor: null, sequence: 0 };

const COPIES_PER_TRANSACTION = 500;

export async function readFeed(
  { documents, paths }: UserStore,
  holdingId: string,
  readAll: ReadAll = documents.readAll
): Promise<Feed> {
  const [feed = NEW_FEED] = await readAll<Feed>([paths.feed(holdingId)]);
  return feed;
}

export async function updateFeed(
  store: UserStore,
  holdingId: string,
  change: Partial<Feed>,
  alongWith: readonly Write[] = []
): Promise<void> {
  await store.documents.transact(async (readAll) => {
    const data = { ...(await readFeed(store, holdingId, readAll)), ...change };
    return { writes: [...alongWith, { path: store.paths.feed(holdingId), data }] };
  });
}

/**
 * Writes the copies that are newer than what Firestore holds, and numbers them. The numbers are
 * given out in the transaction, so a phone that has read up to one has missed none before it.
 */
export async function appendToFeed(
  store: UserStore,
  holdingId: string,
  copies: readonly RegistryCopy[]
): Promise<FeedSpan[]> {
  const newest = uniqBy(orderBy(copies, ['version'], ['desc']), (copy) => copy.localId).reverse();
  const spans: FeedSpan[] = [];
  for (const batch of inBatches(newest, COPIES_PER_TRANSACTION)) {
    const plan = await store.documents.transact((readAll) =>
      planAppend(store, holdingId, batch, readAll)
    );
    spans.push(plan.span);
  }
  return spans;
}

async function planAppend(
  store: UserStore,
  holdingId: string,
  copies: readonly RegistryCopy[],
  readAll: ReadAll
): Promise<{ writes: Write[]; span: FeedSpan }> {
  const pathOf = (copy: RegistryCopy): string => `${store.paths.actions}/${copy.localId}`;
  const feed = await readFeed(store, holdingId, readAll);
  const stored = await readAll<ActionDocument>(copies.map(pathOf));

  const writes: Write[] = copies
    .map((copy, index) => ({ copy, document: stored[index] }))
    .filter(({ copy, document }) => copy.version > (document?.registry?.version ?? ''))
    .map(({ copy, document }, index) => ({
      path: pathOf(copy),
      data: withCopy(document, copy, feed.sequence + index + 1),
    }));

  const sequence = feed.sequence + writes.length;
  if (writes.length > 0) {
    writes.push({ path: store.paths.feed(holdingId), data: { ...feed, sequence } });
  }
  return { writes, span: { holdingId, after: feed.sequence, through: sequence } };
}

function withCopy(
  document: ActionDocument | undefined,
  { holdingId, remoteId, version, lastChangeId, status, reason, content }: RegistryCopy,
  sequence: number
): ActionDocument {
  const request = document?.request;
  return {
    holdingId,
    ...(request && request.changeId !== lastChangeId && { request }),
    registry: {
      sequence,
      remoteId,
      version,
      lastChangeId,
      status,
      reason,
      content: packContent(content),
    },
  };
}
