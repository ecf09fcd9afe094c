import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useSyncOutcome } from '../../hooks/sync';
import { useWording } from '../../i18n/wording';
import { SignInButton } from './SignInButton';

/** Why the last sync did not go through, if it did not. */
export function SyncNotice({ offlineText }: Readonly<{ offlineText?: string }>): ReactNode {
  const { t } = useWording();
  const outcome = useSyncOutcome();
  if (outcome === null || outcome === 'done') return null;

  const text = t(`sync.outcome.${outcome}`);
  if (outcome === 'offline')
    return <Notice tone="info" icon="cloud-off-outline" text={offlineText ?? text} />;
  return (
    <Notice tone="warning" icon="alert-outline" text={text}>
      {outcome === 'session_ended' && <SignInButton label={t('sync.signInAgain')} />}
    </Notice>
  );
}
