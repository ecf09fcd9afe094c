import type { ElementRef } from '@xeira/domain';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useWording } from '../../i18n/wording';
import { useHoldingNavigation } from '../routes';

export function ShowOnMapButton({ refs }: Readonly<{ refs: readonly ElementRef[] }>): ReactNode {
  const { t } = useWording();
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
