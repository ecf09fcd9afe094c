import type { Point } from '@xeira/domain';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen, ScreenFooter } from '../../components/Screen';
import { useHolding } from '../../hooks/HoldingProvider';
import { useWording } from '../../i18n/wording';
import { nearestParcel } from '../../map/atlas';
import { ALL_LAYERS } from '../../map/layers';
import type { MapMarker } from '../../services/mapView';
import { PIN_COLOURS } from '../../theme/mapColours';
import { LandMap, useViewport } from '../map/LandMap';
import { PinFace } from '../map/markers';
import type { FormScreenProps } from '../routes';
import { useForm } from './FormProvider';
import { LandFooter } from './LandScreen';
import { useLandChoice } from './useLandChoice';

const PARCEL_LAYERS = { ...ALL_LAYERS, unit: false };

export function LandMapScreen({ navigation }: FormScreenProps<'LandMap'>): ReactNode {
  const { t } = useWording();
  const { land } = useHolding();
  const { toggle } = useLandChoice();
  return (
    <Screen
      title={t('land.pickOnMap')}
      subtitle={t('land.pickHint')}
      onBack={() => navigation.goBack()}
    >
      <FormMap onPress={(point) => toggle(nearestParcel(land, point))} />
      <LandFooter />
    </Screen>
  );
}

export function PinMapScreen({ navigation }: FormScreenProps<'PinMap'>): ReactNode {
  const { t } = useWording();
  const { land } = useHolding();
  const { change } = useForm();
  const { refs, replace } = useLandChoice();

  function place({ lat, lng }: Point): void {
    change({ point: { lat, lng, accuracyM: null } });
    if (refs.length === 0) replace(nearestParcel(land, { lat, lng }));
  }

  return (
    <Screen
      title={t('point.place')}
      subtitle={t('point.placeHint')}
      onBack={() => navigation.goBack()}
    >
      <FormMap onPress={place} />
      <ScreenFooter>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}

/** The form's land and point, on the map. */
function FormMap({ onPress }: Readonly<{ onPress: (point: Point) => void }>): ReactNode {
  const { t } = useWording();
  const { elementRefs, point } = useForm().form;
  const viewport = useViewport(elementRefs);
  const face = <PinFace colour={PIN_COLOURS.placed} icon="circle-medium" />;
  const markers: MapMarker[] = point
    ? [{ key: 'placed', point, face, label: t('point.title'), anchor: 'bottom' }]
    : [];
  return (
    <LandMap
      viewport={viewport}
      layers={PARCEL_LAYERS}
      chosen={elementRefs}
      markers={markers}
      onPress={onPress}
    />
  );
}
