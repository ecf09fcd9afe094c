import type { ReactNode } from 'react';

import { hasAny, signOut } from '../../application/signOut';
import { ConfirmedButton } from '../../components/ConfirmedButton';
import { Notice } from '../../components/Notice';
import { useUnsentWork } from '../../hooks/sync';
import { useCommand } from '../../hooks/useCommand';
import { useUser } from '../../hooks/UserProvider';
import { joinParts, useWording } from '../../i18n/wording';
import { useServices } from '../../services/services';

export function SignOutButton(): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const { workspace, tiles } = useUser();
  const unsent = useUnsentWork();
  const leave = useCommand(() => signOut(services, workspace, tiles));
  if (!unsent) return null;

  const counts = (['actions', 'forms', 'labels'] as const).map(
    (kind) => unsent[kind] > 0 && t(`signOut.${kind}`, { count: unsent[kind] })
  );
  return (
    <ConfirmedButton
      kind="danger"
      icon="logout"
      label={t('signOut.title')}
      question={t('signOut.question')}
      explanation={t(hasAny(unsent) ? 'signOut.keeps' : 'signOut.wipes')}
      busy={leave.isBusy}
      onPress={leave.run}
    >
      {hasAny(unsent) && (
        <Notice
          tone="danger"
          icon="alert-outline"
          title={t('signOut.warning')}
          text={joinParts(...counts)}
        />
      )}
    </ConfirmedButton>
  );
}
