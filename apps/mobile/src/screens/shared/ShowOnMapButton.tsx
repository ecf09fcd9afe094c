import type { ElementRef } from '@xeira/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useHoldingNavigation } from '../routes';

export function ShowOnMapButton({ refs }: Readonly<{ refs: readonly ElementRef[] }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useHoldingNavigation();
  // A new list each time, so that the map goes back to land that it has shown before.
  const show = (): void => navigation.popTo('Tabs', { screen: 'Map', params: { show: [...refs] } });
  return (
    <Button
      kind="secondary"
      icon="map-marker-radius-outline"
      label={t('element.showOnMap')}
      onPress={show}
    />
  );
}
