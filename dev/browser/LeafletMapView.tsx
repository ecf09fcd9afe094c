import 'leaflet/dist/leaflet.css';

import type { Bounds } from '@xeira/domain';
import type { MapMarker, MapPolygon, MapViewProps } from '@xeira/mobile/src/services/mapView';
import { MARKER_SIZE, MAX_MAP_ZOOM } from '@xeira/mobile/src/services/mapView';
import * as Leaflet from 'leaflet';
import type { CSSProperties, ReactNode } from 'react';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import { StoredTiles } from './storedTiles';

/** The browser's stand-in for react-native-maps, with the same props. */
export function LeafletMapView(props: MapViewProps): ReactNode {
  const { camera, initialBounds, polygons, markers, tiles, onViewChange, onPress } = props;
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const wanted = useRef<Bounds | null>(initialBounds);

  // A covered screen has no size, so a view that was asked for waits until it is shown again.
  function settle(leaflet: Leaflet.Map): void {
    if (!element.current?.clientHeight) return;
    leaflet.invalidateSize();
    if (!wanted.current) return;
    const [west, south, east, north] = wanted.current;
    wanted.current = null;
    leaflet.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { animate: false }
    );
  }

  useImperativeHandle(camera, () => ({
    show(bounds) {
      wanted.current = bounds;
      if (map) settle(map);
    },
  }));

  const onResize = useEffectEvent(settle);
  const onMove = useEffectEvent((view: Leaflet.LatLngBounds) =>
    onViewChange([view.getWest(), view.getSouth(), view.getEast(), view.getNorth()])
  );
  const onClick = useEffectEvent(({ lat, lng }: Leaflet.LatLng) => onPress({ lat, lng }));

  useLayoutEffect(() => {
    if (!element.current) return;
    const leaflet = Leaflet.map(element.current, MAP_OPTIONS);
    leaflet.on('moveend', () => onMove(leaflet.getBounds()));
    leaflet.on('click', ({ latlng }) => onClick(latlng));
    leaflet.whenReady(() => setMap(leaflet));
    const observer = new ResizeObserver(() => onResize(leaflet));
    observer.observe(element.current);
    return () => {
      observer.disconnect();
      leaflet.remove();
    };
  }, []);

  const { template, maxZoom, revision } = tiles;
  useLayoutEffect(() => {
    const layer = map && new StoredTiles({ template, maxZoom }).addTo(map);
    return () => void layer?.remove();
  }, [map, maxZoom, revision, template]);

  usePolygons(map, polygons);

  return (
    <div ref={element} className="xeira-map" style={FILL}>
      {map && markers.map((marker) => <Marker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}

function usePolygons(map: Leaflet.Map | null, polygons: readonly MapPolygon[]): void {
  const drawn = useRef(new Map<string, Leaflet.Polygon>());
  useLayoutEffect(() => {
    if (!map) return;
    const before = drawn.current;
    drawn.current = new Map(
      polygons.map((polygon) => [
        polygon.key,
        before.get(polygon.key)?.bringToFront() ?? draw(polygon).addTo(map),
      ])
    );
    before.forEach((layer, key) => drawn.current.has(key) || layer.remove());
  }, [map, polygons]);
}

function draw({ rings, stroke, strokeWidth, fill }: MapPolygon): Leaflet.Polygon {
  return Leaflet.polygon(
    rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng }))),
    { color: stroke, weight: strokeWidth, fillColor: fill, fillOpacity: 1, interactive: false }
  );
}

function Marker({ map, marker }: Readonly<{ map: Leaflet.Map; marker: MapMarker }>): ReactNode {
  const { point, label, anchor, face, onPress } = marker;
  const [html] = useState(() => document.createElement('div'));
  const press = useEffectEvent(() => onPress?.());
  const interactive = onPress !== undefined;

  useLayoutEffect(() => {
    const icon = Leaflet.divIcon({
      html,
      iconSize: [MARKER_SIZE, MARKER_SIZE],
      iconAnchor: [MARKER_SIZE / 2, anchor === 'bottom' ? MARKER_SIZE : MARKER_SIZE / 2],
    });
    const options = {
      icon,
      title: label,
      interactive,
      keyboard: interactive,
      autoPanOnFocus: false,
    };
    const layer = Leaflet.marker([point.lat, point.lng], options).on('click', () => press());
    layer.addTo(map);
    return () => void layer.remove();
  }, [anchor, html, interactive, label, map, point.lat, point.lng]);

  return createPortal(face, html);
}

const MAP_OPTIONS: Leaflet.MapOptions = {
  attributionControl: false,
  zoomControl: false,
  trackResize: false,
  fadeAnimation: false,
  zoomSnap: 0.25,
  minZoom: 3,
  maxZoom: MAX_MAP_ZOOM,
};

const FILL: CSSProperties = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' };
