import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useLocationAccess } from '../../hooks/location';
import { useCommand } from '../../hooks/useCommand';
import { useServices } from '../../services/services';

/** Says why there is no exact GPS, and leads to the system's settings. */
export function LocationNotice(): ReactNode {
  const { t } = useTranslation();
  const openSettings = useCommand(useServices().location.openSettings);
  const access = useLocationAccess();
  if (access === undefined || access === 'granted') return null;
  return (
    <Notice tone="warning" icon="map-marker-off-outline" text={t(`location.${access}`)}>
      <Button
        kind="secondary"
        label={t('location.openSettings')}
        onPress={() => openSettings.run(access)}
      />
    </Notice>
  );
}
