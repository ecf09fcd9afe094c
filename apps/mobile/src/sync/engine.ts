import { attemptAsync, clamp, noop } from 'es-toolkit';

import { createObservable, type Observable } from '../lib/observable';
import type { Connectivity } from '../services/connectivity';
import { BASE_WAIT_MS, waitLeftMs } from './backoff';
import { watchFeed } from './feed';
import type { Link } from './link';
import { runSync, type SyncProgress, type SyncReport } from './run';

type SyncStatus = Readonly<{ progress: SyncProgress | null; last: SyncReport | null }>;

/** Decides when to sync. Runs never overlap, and none of them rejects. */
export type SyncEngine = Readonly<{
  status: Observable<SyncStatus>;
  /** For launch, reconnect, foreground and "Sync now". */
  syncNow: () => Promise<SyncReport>;
  /** For a save, and the timer: sends what is due, and refreshes the open holding. */
  syncDue: () => Promise<SyncReport>;
  /** Keeps one holding's statuses live. */
  follow: (holdingId: string | null) => void;
  stop: () => void;
}>;

/** The registry pushes nothing, so an open app asks it for news this often. */
const REFRESH_MS = 2 * 60_000;

const OFFLINE: SyncReport = { outcome: 'offline', accepted: 0, refused: 0, conflict: 0 };

export function createSyncEngine(link: Link, connectivity: Connectivity): SyncEngine {
  const status = createObservable<SyncStatus>({ progress: null, last: null });
  let openHoldingId: string | null = null;
  let isStopped = false;
  let stopResting = noop;

  let latestRun = Promise.resolve(OFFLINE);
  let waiting: { thorough: boolean } | null = null;

  /** All that is asked for during one run is served by a single run after it. */
  function request(thorough: boolean): Promise<SyncReport> {
    if (waiting) {
      waiting.thorough ||= thorough;
      return latestRun;
    }
    const wish = (waiting = { thorough });
    latestRun = latestRun.then(() => {
      waiting = null;
      return isStopped ? OFFLINE : run(wish.thorough);
    });
    return latestRun;
  }

  async function run(thorough: boolean): Promise<SyncReport> {
    stopResting();
    const { last } = status.get();
    let report = OFFLINE;
    if (await connectivity.isConnected()) {
      if (last?.outcome === 'offline') await attemptAsync(link.cloud.reconnect);
      const onProgress = (progress: SyncProgress): void => status.set({ progress, last });
      report = await runSync(link, { thorough, openHoldingId, onProgress });
    }
    await link.queue.reconcile().catch(link.system.reportError);
    await rest(report);
    status.set({ progress: null, last: report });
    return report;
  }

  /** Between runs only: during one, the listener would bring back every copy a second time. */
  async function rest({ outcome }: SyncReport): Promise<void> {
    if (outcome === 'session_ended') return;
    const waits = link.queue.ops.get().map((op) => waitLeftMs(op, link.system.now()));
    const delay = clamp(Math.min(...waits), outcome === 'done' ? 0 : BASE_WAIT_MS, REFRESH_MS);
    const timer = setTimeout(() => void request(false), delay);
    const stopWatching =
      outcome === 'done' && openHoldingId
        ? await watchFeed(link, openHoldingId).catch(() => noop)
        : noop;
    stopResting = () => {
      clearTimeout(timer);
      stopWatching();
    };
    if (isStopped) stopResting();
  }

  const stopListening = connectivity.subscribe((isConnected) => {
    if (isConnected) void request(true);
    else status.set({ ...status.get(), last: OFFLINE });
  });

  return {
    status,
    syncNow: () => request(true),
    syncDue: () => request(false),
    follow(holdingId) {
      openHoldingId = holdingId;
    },
    stop() {
      isStopped = true;
      stopListening();
      stopResting();
    },
  };
}
