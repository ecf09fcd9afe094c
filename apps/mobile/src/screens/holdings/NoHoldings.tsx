import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/Screen';
import { useIsSyncing, useSyncOutcome } from '../../hooks/sync';
import { useUser } from '../../hooks/UserProvider';
import { useWording } from '../../i18n/wording';
import { SyncNotice } from '../shared/SyncNotice';

/** An empty list means "you have none" only when the registry has said so. */
export function NoHoldings(): ReactNode {
  const { t } = useWording();
  const { engine } = useUser().workspace;
  const outcome = useSyncOutcome();
  const isSyncing = useIsSyncing();
  if (outcome === null || isSyncing) return <EmptyState title={t('holdings.loading')} />;

  const cause = outcome === 'done' ? 'none' : 'noneDownloaded';
  return (
    <ScreenBody>
      <SyncNotice offlineText={t('holdings.offline')} />
      <EmptyState
        icon="barn"
        title={t(`holdings.${cause}.title`)}
        text={t(`holdings.${cause}.text`)}
      >
        <Button
          kind="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void engine.syncNow()}
        />
      </EmptyState>
    </ScreenBody>
  );
}
