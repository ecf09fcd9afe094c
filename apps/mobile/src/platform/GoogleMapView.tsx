import { type Bounds, centreOf, type LngLat } from '@xeira/domain';
import { memo, type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';
import MapView, { Marker, Polygon, PROVIDER_GOOGLE, UrlTile } from 'react-native-maps';

import {
  type MapMarker,
  type MapPolygon,
  type MapViewProps,
  MAX_MAP_ZOOM,
} from '../services/mapView';

const ANCHORS = { centre: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function GoogleMapView(props: MapViewProps): ReactNode {
  const { camera, initialBounds, polygons, markers, tiles, onViewChange, onPress } = props;
  const map = useRef<MapView>(null);
  useImperativeHandle(camera, () => ({
    show: (bounds) => map.current?.animateToRegion(toRegion(bounds)),
  }));

  const pressAt = ({ latitude, longitude }: LatLng): void =>
    onPress({ lat: latitude, lng: longitude });

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType="hybrid"
      initialRegion={toRegion(initialBounds)}
      maxZoomLevel={MAX_MAP_ZOOM}
      // The toolbar offers directions, and a turned or tilted view has no simple bounds.
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onViewChange(toBounds(region))}
      onPoiClick={({ nativeEvent }) => pressAt(nativeEvent.coordinate)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') pressAt(nativeEvent.coordinate);
      }}
    >
      {/* The native layer remembers a missing tile, so new files need a new layer. */}
      <UrlTile
        key={tiles.revision}
        urlTemplate={tiles.template}
        maximumNativeZ={tiles.maxZoom}
        zIndex={-1}
      />
      {polygons.map((polygon) => (
        <Outline key={polygon.key} polygon={polygon} />
      ))}
      {markers.map((marker) => (
        <Pin key={marker.key} marker={marker} onPress={marker.onPress ?? onPress} />
      ))}
    </MapView>
  );
}

type PinProps = Readonly<{ marker: MapMarker; onPress: MapViewProps['onPress'] }>;

/** Memoised, since every GPS fix renders the map. */
const Pin = memo(function Pin({ marker, onPress }: PinProps): ReactNode {
  const { point, label, face, anchor } = marker;
  return (
    <Marker
      coordinate={{ latitude: point.lat, longitude: point.lng }}
      anchor={ANCHORS[anchor]}
      accessibilityLabel={label}
      tracksViewChanges={false}
      onPress={() => onPress(point)}
    >
      {face}
    </Marker>
  );
});

/** Not tappable: on iOS a polygon's own press carries no coordinates. */
const Outline = memo(
  function Outline({ polygon }: Readonly<{ polygon: MapPolygon }>): ReactNode {
    const [outer = [], ...holes] = polygon.rings.map((ring) => ring.map(toLatLng));
    return (
      <Polygon
        coordinates={outer}
        holes={holes}
        strokeColor={polygon.stroke}
        strokeWidth={polygon.strokeWidth}
        fillColor={polygon.fill}
        tappable={false}
      />
    );
  },
  (before, after) => before.polygon.key === after.polygon.key
);

function toLatLng([longitude, latitude]: LngLat): LatLng {
  return { latitude, longitude };
}

function toRegion(bounds: Bounds): Region {
  const [west, south, east, north] = bounds;
  const { lat, lng } = centreOf(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  const [across, up] = [longitudeDelta / 2, latitudeDelta / 2];
  return [longitude - across, latitude - up, longitude + across, latitude + up];
}
