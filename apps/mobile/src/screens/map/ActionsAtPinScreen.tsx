import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import type { HoldingScreenProps } from '../routes';
import { ActionList } from '../shared/ActionList';

export function ActionsAtPinScreen({
  navigation,
  route,
}: HoldingScreenProps<'ActionsAtPin'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('map.actionsHere')} onBack={() => navigation.goBack()}>
      <ActionList filter={route.params} />
    </Screen>
  );
}
