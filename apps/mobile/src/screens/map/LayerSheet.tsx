import { ACTION_STATUSES } from '@xeira/domain';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SheetTitle } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { usePreferences } from '../../hooks/PreferencesProvider';
import { useWording } from '../../i18n/wording';
import { type Layer, LAYERS } from '../../map/layers';
import { PIN_COLOURS, SHAPE_STYLES } from '../../theme/mapColours';
import { STATUS_SIGNS } from '../../theme/symbols';
import { RADIUS, SPACE, themedStyles } from '../../theme/theme';
import { PinFace } from './markers';

const DISMISSING_DRAG = 70;

/** The layer switches and their legend. It leaves the map in view, so each change shows at once. */
export function LayerSheet({ onClose }: Readonly<{ onClose: () => void }>): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { layers, prefer } = usePreferences();

  const drop = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onChange(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISSING_DRAG ? onClose() : drop.set(withTiming(0))
    );

  return (
    <Animated.View style={[styles.sheet, dragged]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.top}>
          <View style={styles.handle} />
          <SheetTitle title={t('map.layers')} onClose={onClose} />
        </View>
      </GestureDetector>
      <ScrollView contentContainerStyle={styles.list}>
        {LAYERS.map((layer) => (
          <ListRow
            key={layer}
            leading={<Swatch layer={layer} />}
            title={t(`layer.${layer}`)}
            checked={layers[layer]}
            onPress={() => prefer({ layers: { ...layers, [layer]: !layers[layer] } })}
          />
        ))}
        <Row wrap gap="xs">
          {ACTION_STATUSES.map((status) => (
            <Tag key={status} {...STATUS_SIGNS[status]} label={t(`status.${status}`)} />
          ))}
        </Row>
      </ScrollView>
    </Animated.View>
  );
}

function Swatch({ layer }: Readonly<{ layer: Layer }>): ReactNode {
  const styles = useStyles();
  if (layer === 'actions')
    return <PinFace colour={PIN_COLOURS.finalised} icon={STATUS_SIGNS.finalised.icon} />;
  const { stroke, strokeWidth, fill } = SHAPE_STYLES[layer];
  return (
    <View
      style={[
        styles.swatch,
        { borderColor: stroke, borderWidth: strokeWidth + 1, backgroundColor: fill },
      ]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '80%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.ground,
    boxShadow: '0 -2px 12px rgba(0,0,0,0.25)',
  },
  top: { paddingLeft: SPACE.l, paddingRight: SPACE.s, paddingTop: SPACE.s },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
  list: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  swatch: { width: 36, height: 28, marginHorizontal: 6, borderRadius: 6 },
}));
