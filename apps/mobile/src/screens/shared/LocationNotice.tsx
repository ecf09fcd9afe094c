import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useLocationAccess } from '../../hooks/location';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../i18n/wording';
import { useServices } from '../../services/services';

/** Says why there is no exact GPS, and leads to the system's settings. */
export function LocationNotice({ onDismiss }: Readonly<{ onDismiss?: () => void }>): ReactNode {
  const { t } = useWording();
  const openSettings = useCommand(useServices().location.openSettings);
  const access = useLocationAccess();
  if (access === undefined || access === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="map-marker-off-outline"
      title={t(`location.${access}`)}
      detail={t('location.openSettings')}
      onPress={() => openSettings.run(access)}
      onDismiss={onDismiss}
    />
  );
}
