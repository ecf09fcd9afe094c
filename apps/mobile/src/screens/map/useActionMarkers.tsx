import { type Bounds, widened } from '@xeira/domain';
import { useMemo } from 'react';

import { usePins } from '../../hooks/actions';
import { useWording } from '../../i18n/wording';
import { framed, isMuchCloser } from '../../map/framing';
import type { Pin } from '../../map/pins';
import type { MapMarker } from '../../services/mapView';
import { PIN_COLOURS } from '../../theme/mapColours';
import { STATUS_SIGNS } from '../../theme/symbols';
import { useHoldingNavigation } from '../routes';
import { ClusterFace, PinFace } from './markers';

/** A pin opens its action. A cluster zooms in, or lists its actions when that would not part them. */
export function useActionMarkers(view: Bounds, zoomTo: (bounds: Bounds) => void): MapMarker[] {
  const { t } = useWording();
  const navigation = useHoldingNavigation();
  const pins = usePins(view);

  return useMemo(() => {
    const single = ({ localId, status, point }: Pin): MapMarker => ({
      key: `${localId}/${status}`,
      point,
      label: t('map.pin', { status: t(`status.${status}`) }),
      face: <PinFace colour={PIN_COLOURS[status]} icon={STATUS_SIGNS[status].icon} />,
      anchor: 'bottom',
      onPress: () => navigation.navigate('ActionDetail', { localId }),
    });

    const cluster = ({ localId, count, point, bounds, anchors }: Pin): MapMarker => ({
      key: `${localId}/${count}`,
      point,
      label: t('list.count', { count }),
      face: <ClusterFace count={count} />,
      anchor: 'centre',
      onPress: () =>
        isMuchCloser(framed(bounds), view)
          ? zoomTo(framed(bounds))
          : // A hair wider, since the database rounds the bounds that it reports.
            navigation.navigate('ActionsAtPin', {
              drawnAt: { bounds: widened(bounds, 0.01), anchors },
            }),
    });

    return pins.map((pin) => (pin.count === 1 ? single(pin) : cluster(pin)));
  }, [navigation, pins, t, view, zoomTo]);
}
