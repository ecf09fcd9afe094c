import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MARKER_SIZE } from '../../services/mapView';
import { PIN_COLOURS } from '../../theme/mapColours';
import type { IconName } from '../../theme/symbols';
import { RADIUS } from '../../theme/theme';

const MOST_COUNTED = 999;

/** Its tip is at the bottom of the marker's square. */
export function PinFace({ colour, icon }: Readonly<{ colour: string; icon: IconName }>): ReactNode {
  return (
    <View collapsable={false} style={[styles.square, styles.standing]}>
      <View style={[styles.rimmed, styles.drop, { backgroundColor: colour }]} />
      <Icon name={icon} colour={PIN_COLOURS.rim} size={16} />
    </View>
  );
}

export function ClusterFace({ count }: Readonly<{ count: number }>): ReactNode {
  return (
    <View collapsable={false} style={styles.square}>
      <View style={[styles.rimmed, styles.cluster]}>
        <Text variant="tab" allowFontScaling={false} style={styles.count}>
          {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
        </Text>
      </View>
    </View>
  );
}

export function HereFace(): ReactNode {
  return (
    <View collapsable={false} style={[styles.square, styles.halo]}>
      <View style={[styles.rimmed, styles.dot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  standing: { paddingTop: 8 },
  rimmed: { borderWidth: 2, borderColor: PIN_COLOURS.rim, borderRadius: RADIUS.pill },
  drop: {
    position: 'absolute',
    top: 14,
    width: 28,
    height: 28,
    borderRadius: 14,
    borderBottomRightRadius: 1,
    transform: [{ rotate: '45deg' }],
  },
  cluster: {
    minWidth: 26,
    height: 26,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PIN_COLOURS.cluster,
  },
  count: { color: PIN_COLOURS.rim },
  halo: { borderRadius: RADIUS.pill, backgroundColor: `${PIN_COLOURS.here}33` },
  dot: { width: 18, height: 18, backgroundColor: PIN_COLOURS.here },
});
