import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { useWording } from '../../i18n/wording';
import type { HoldingScreenProps } from '../routes';
import { ActionList } from '../shared/ActionList';

export function ActionsAtPinScreen({
  navigation,
  route,
}: HoldingScreenProps<'ActionsAtPin'>): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('map.actionsHere')} onBack={() => navigation.goBack()}>
      <ActionList filter={route.params} />
    </Screen>
  );
}
