import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { useObservable } from '../../hooks/useObservable';
import { useUser } from '../../hooks/UserProvider';
import { useWording } from '../../i18n/wording';
import { PIN_COLOURS } from '../../theme/mapColours';
import { SPACE } from '../../theme/theme';
import { LocationNotice } from '../shared/LocationNotice';
import { UnfinishedFormNotice } from '../shared/UnfinishedFormNotice';

/** Marks the map's centre, which "+" goes by when the user is not standing on their land. */
export function CentreMark(): ReactNode {
  return (
    <>
      <View style={styles.centre}>
        <Icon name="plus-thick" colour={PIN_COLOURS.rim} size={22} />
      </View>
      <View style={styles.centre}>
        <Icon name="plus" colour={PIN_COLOURS.cluster} size={22} />
      </View>
    </>
  );
}

export function MapNotices(): ReactNode {
  const [isDismissed, setDismissed] = useState(false);
  return (
    <Column gap="s" style={styles.notices}>
      <UnfinishedFormNotice />
      {!isDismissed && <LocationNotice onDismiss={() => setDismissed(true)} />}
      <TileProgress />
    </Column>
  );
}

function TileProgress(): ReactNode {
  const { t } = useWording();
  const percent = useObservable(
    useUser().tiles.status,
    ({ progress }) => progress && Math.floor((100 * progress.done) / progress.total)
  );
  if (percent === null) return null;
  return (
    <Row style={styles.passive}>
      <Tag icon="download" tone="info" label={t('map.storing', { percent })} />
    </Row>
  );
}

const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  notices: {
    position: 'absolute',
    top: SPACE.s,
    left: SPACE.s,
    right: SPACE.s,
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
});
