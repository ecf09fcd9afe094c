import type { Bounds, ElementRef, Point } from '@xeira/domain';
import { type ReactNode, type Ref, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useHolding } from '../../hooks/HoldingProvider';
import { useObservable } from '../../hooks/useObservable';
import { useUser } from '../../hooks/UserProvider';
import { atlasOf, boundsOfChoice } from '../../map/atlas';
import { framed, grown } from '../../map/framing';
import type { ShownLayers } from '../../map/layers';
import { outlinesIn } from '../../map/outlines';
import type { MapCamera, MapMarker } from '../../services/mapView';
import { useServices } from '../../services/services';
import { PATCH_STYLES, SHAPE_STYLES } from '../../theme/mapColours';
import { themedStyles } from '../../theme/theme';
import { MAX_TILE_ZOOM } from '../../tiles/plan';

type Viewport = Readonly<{ initial: Bounds; shown: Bounds; onChange: (view: Bounds) => void }>;

type Props = Readonly<{
  viewport: Viewport;
  camera?: Ref<MapCamera>;
  layers: ShownLayers;
  chosen: readonly ElementRef[];
  markers: readonly MapMarker[];
  onPress: (point: Point) => void;
  /** What floats over the map. */
  children?: ReactNode;
}>;

/** Shapes are drawn a little beyond the view, so that a short pan shows no gap. */
const OVERDRAW = 0.15;

/** Starts on the given land, or else on the whole holding. */
export function useViewport(refs: readonly ElementRef[]): Viewport {
  const { land } = useHolding();
  const [initial] = useState(() => framed(boundsOfChoice(land, refs) ?? atlasOf(land).bounds));
  const [shown, onChange] = useState(initial);
  return { initial, shown, onChange };
}

/** The open holding's shapes, over its stored background. */
export function LandMap({ viewport, layers, chosen, children, ...view }: Props): ReactNode {
  const styles = useStyles();
  const { MapView } = useServices();
  const { tiles } = useUser();
  const { holding, land } = useHolding();
  const revision = useObservable(tiles.status, (status) => status.revision);
  const { initial, shown, onChange } = viewport;

  const polygons = useMemo(
    () =>
      outlinesIn(land, { view: grown(shown, OVERDRAW), layers, chosen }).map(
        ({ key, look, rings, isPatch }) => ({
          ...(isPatch ? PATCH_STYLES : SHAPE_STYLES)[look],
          key: `${land.version}/${key}`,
          rings,
        })
      ),
    [chosen, land, layers, shown]
  );

  return (
    <View style={styles.frame}>
      <MapView
        {...view}
        initialBounds={initial}
        polygons={polygons}
        tiles={{ template: tiles.templateOf(holding.id), maxZoom: MAX_TILE_ZOOM, revision }}
        onViewChange={onChange}
      />
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.card },
}));
