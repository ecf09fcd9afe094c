import type { SyncOp } from './queue';

export const BASE_WAIT_MS = 30_000;

const LONGEST_WAIT_MS = 30 * 60_000;

/** What is left of 30 s × 2^attempts, at most 30 minutes. */
export function waitLeftMs({ attempts, lastAttemptAt }: SyncOp, now: Date): number {
  if (lastAttemptAt === null) return 0;
  const elapsed = now.getTime() - Date.parse(lastAttemptAt);
  // An attempt in the future means that the clock was set back, maybe by years.
  if (elapsed < 0) return 0;
  return Math.max(0, Math.min(BASE_WAIT_MS * 2 ** attempts, LONGEST_WAIT_MS) - elapsed);
}
