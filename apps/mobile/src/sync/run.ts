import { countBy, identity } from 'es-toolkit';

import { writeFact } from '../db/repositories/facts';
import { findHoldingsToRefresh } from '../db/repositories/holdings';
import { CloudError, type CloudFailure } from '../services/cloud';
import { downloadHoldingList, downloadHoldings } from './download';
import { uploadLabels } from './labels';
import type { Link } from './link';
import { type Tally, uploadActions } from './upload';

export type SyncOutcome = 'done' | 'offline' | 'unavailable' | 'session_ended' | 'failed';

export type SyncReport = Readonly<{
  outcome: SyncOutcome;
  accepted: number;
  refused: number;
  conflict: number;
}>;

export type SyncProgress = Readonly<{ step: 'upload'; left: number } | { step: 'download' }>;

type Options = Readonly<{
  /** Skips the backoff, and looks beyond the open holding. */
  thorough: boolean;
  openHoldingId: string | null;
  onProgress: (progress: SyncProgress) => void;
}>;

const OUTCOMES: Record<CloudFailure, SyncOutcome> = {
  unreachable: 'offline',
  unavailable: 'unavailable',
  denied: 'unavailable',
  session_ended: 'session_ended',
};

export function outcomeOf(error: unknown): SyncOutcome {
  return error instanceof CloudError ? OUTCOMES[error.failure] : 'failed';
}

/** One sync: upload, then download. */
export async function runSync(link: Link, options: Options): Promise<SyncReport> {
  const { thorough, onProgress } = options;
  const tally: Tally = new Map();
  let outcome: SyncOutcome = 'done';
  try {
    await uploadActions(link, {
      skipWait: thorough,
      tally,
      onProgress: (left) => onProgress({ step: 'upload', left }),
    });
    await uploadLabels(link);
    onProgress({ step: 'download' });
    await download(link, options);
    if ([...tally.values()].includes('unsettled')) throw new CloudError('unavailable');
    await link.database.write((sql) => {
      sql.touch('holdings');
      return writeFact(sql, 'lastSyncedAt', link.system.now().toISOString());
    });
  } catch (error) {
    outcome = outcomeOf(error);
    if (outcome === 'failed') link.system.reportError(error);
  }
  const { accepted = 0, refused = 0, conflict = 0 } = countBy([...tally.values()], identity);
  return { outcome, accepted, refused, conflict };
}

async function download(link: Link, { thorough, openHoldingId }: Options): Promise<void> {
  if (thorough) await downloadHoldingList(link);
  const candidates = await link.database.read((sql) => findHoldingsToRefresh(sql, openHoldingId));
  await downloadHoldings(
    link,
    candidates.filter((id) => thorough || id === openHoldingId)
  );
}
