import { compact } from 'es-toolkit';

import type { SyncProgress, SyncReport } from '../sync/run';
import type { Wording } from './wording';

export function describeProgress({ t }: Wording, progress: SyncProgress): string {
  return progress.step === 'upload'
    ? t('sync.uploading', { count: progress.left })
    : t('sync.downloading');
}

export function describeReport({ t }: Wording, report: SyncReport): string {
  const counts = (['accepted', 'refused', 'conflict'] as const).map(
    (kind) => report[kind] > 0 && t(`sync.${kind}`, { count: report[kind] })
  );
  return compact([t(`sync.outcome.${report.outcome}`), ...counts]).join('. ');
}
