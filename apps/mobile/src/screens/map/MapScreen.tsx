import { type Bounds, centreOf, type ElementRef, type Point, refOf } from '@xeira/domain';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { useHolding } from '../../hooks/HoldingProvider';
import { givesFixes, useLocationAccess } from '../../hooks/location';
import { usePreferences } from '../../hooks/PreferencesProvider';
import { useWording } from '../../i18n/wording';
import { atlasOf, boundsOfChoice, elementsAt, nearestParcel } from '../../map/atlas';
import { landUnderfoot } from '../../map/fixes';
import { framed } from '../../map/framing';
import type { MapCamera, MapMarker } from '../../services/mapView';
import type { TabScreenProps } from '../routes';
import { NewActionButton } from '../shared/NewActionButton';
import { TabScreen } from '../shared/TabScreen';
import { LandMap, useViewport } from './LandMap';
import { LayerSheet } from './LayerSheet';
import { CentreMark, MapNotices } from './MapOverlay';
import { HereFace } from './markers';
import { useActionMarkers } from './useActionMarkers';
import { useWhereabouts } from './useWhereabouts';

const NOTHING: readonly ElementRef[] = [];

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>): ReactNode {
  const { t } = useWording();
  const { land } = useHolding();
  const { layers } = usePreferences();
  const hasGps = givesFixes(useLocationAccess());
  const [isChoosingLayers, setChoosingLayers] = useState(false);

  const chosen = route.params?.show ?? NOTHING;
  const viewport = useViewport(chosen);
  const camera = useRef<MapCamera>(null);
  const zoomTo = useCallback((bounds: Bounds) => camera.current?.show(bounds), []);
  useEffect(() => {
    const bounds = boundsOfChoice(land, chosen);
    if (bounds) zoomTo(framed(bounds));
  }, [chosen, land, zoomTo]);

  const { latest, fresh, centre } = useWhereabouts(zoomTo);
  const pins = useActionMarkers(viewport.shown, zoomTo);
  const here: MapMarker[] = latest
    ? [{ key: 'here', point: latest, label: t('map.here'), face: <HereFace />, anchor: 'centre' }]
    : [];

  function openLandAt(point: Point): void {
    const [first, ...others] = elementsAt(land, point)
      .filter(({ kind }) => layers[kind])
      .map(refOf);
    if (chosen.length > 0) navigation.setParams({ show: undefined });
    if (first) navigation.navigate('ElementDetail', { refs: [first, ...others] });
  }

  function suggestLand(): ElementRef[] {
    const underfoot = landUnderfoot(land, fresh());
    return underfoot.length > 0 ? underfoot : nearestParcel(land, centreOf(viewport.shown));
  }

  return (
    <TabScreen
      title={t('tabs.Map')}
      tools={
        <IconButton
          icon="layers-outline"
          label={t('map.layers')}
          onPress={() => setChoosingLayers(!isChoosingLayers)}
        />
      }
    >
      <LandMap
        viewport={viewport}
        camera={camera}
        layers={layers}
        chosen={chosen}
        markers={[...here, ...(layers.actions ? pins : [])]}
        onPress={openLandAt}
      >
        {landUnderfoot(land, fresh()).length === 0 && <CentreMark />}
        <MapNotices />
        <NewActionButton suggestLand={suggestLand}>
          <IconButton
            kind="raised"
            icon="fit-to-screen-outline"
            label={t('map.wholeHolding')}
            onPress={() => zoomTo(framed(atlasOf(land).bounds))}
          />
          <IconButton
            kind="raised"
            icon={hasGps ? 'crosshairs-gps' : 'crosshairs-off'}
            label={t('map.centreOnMe')}
            disabled={!hasGps}
            onPress={centre}
          />
        </NewActionButton>
        {isChoosingLayers && <LayerSheet onClose={() => setChoosingLayers(false)} />}
      </LandMap>
    </TabScreen>
  );
}
