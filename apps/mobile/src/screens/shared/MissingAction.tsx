import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useWording } from '../../i18n/wording';
import { useHoldingNavigation } from '../routes';

/** Stands in a screen's place while its action is being read, or once that is gone. */
export function MissingAction({ isGone }: Readonly<{ isGone: boolean }>): ReactNode {
  const { t } = useWording();
  const navigation = useHoldingNavigation();
  if (!isGone) return null;
  return (
    <Screen title={t('action.title')} onBack={() => navigation.goBack()}>
      <EmptyState icon="delete-outline" tone="info" title={t('detail.gone')} />
    </Screen>
  );
}
