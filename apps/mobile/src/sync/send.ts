import type { ActionDocument, ChangeRequest, Forwarded, Verdict } from '@xeira/domain';
import { inBatches, packContent } from '@xeira/domain';
import { groupBy } from 'es-toolkit';

import { type CloudWrite, isCloudError } from '../services/cloud';
import type { Link } from './link';

const WRITES_PER_BATCH = 100;

/** Two round trips: the requests into their documents, then one call that names them all. */
export async function send(link: Link, requests: readonly ChangeRequest[]): Promise<Forwarded> {
  const byHolding = Object.values(groupBy(requests, (request) => request.holdingId));
  const batches = byHolding.flatMap((ofHolding) => inBatches(ofHolding, WRITES_PER_BATCH));
  await Promise.all(batches.map((batch) => writeRequests(link, batch)));
  // The call goes even if the rules denied a batch: unlike them, it says why.
  return forward(link, requests);
}

/** Writes each on its own, so that one which the rules deny spoils no other. */
export async function resend(link: Link, requests: readonly ChangeRequest[]): Promise<Forwarded> {
  const written = await Promise.all(requests.map((request) => writeRequests(link, [request])));
  const denied = new Set(
    requests.filter((_, index) => !written[index]).map(({ changeId }) => changeId)
  );
  const { verdicts, spans } = await forward(link, requests);
  // The session and the holding have passed the function's checks, so the request is at fault.
  const blame = (verdict: Verdict): Verdict =>
    verdict.outcome === 'resend' && denied.has(verdict.changeId)
      ? { ...verdict, outcome: 'refused', refusal: { cause: 'malformed' } }
      : verdict;
  return { verdicts: verdicts.map(blame), spans };
}

/** False if the rules deny it. */
export async function tryWrite({ cloud }: Link, writes: readonly CloudWrite[]): Promise<boolean> {
  try {
    await cloud.write(writes);
    return true;
  } catch (error) {
    if (isCloudError(error, 'denied')) return false;
    throw error;
  }
}

function writeRequests(link: Link, requests: readonly ChangeRequest[]): Promise<boolean> {
  const writes = requests.map(({ localId, holdingId, content, ...request }) => ({
    path: `${link.paths.actions}/${localId}`,
    fields: {
      holdingId,
      request: { ...request, content: packContent(content) },
    } satisfies ActionDocument,
  }));
  return tryWrite(link, writes);
}

function forward({ cloud }: Link, requests: readonly ChangeRequest[]): Promise<Forwarded> {
  return cloud.call('forwardRequests', {
    requests: requests.map(({ localId, holdingId, changeId }) => ({
      localId,
      holdingId,
      changeId,
    })),
  });
}
