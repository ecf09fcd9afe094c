import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palettes';
import type { IconName } from '../theme/symbols';
import { RADIUS, usePalette } from '../theme/theme';
import { Icon } from './Icon';

type Props = Readonly<{ icon: IconName; tone?: Tone; size?: number }>;

export function IconDisc({ icon, tone = 'accent', size = 44 }: Props): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} ink={tone} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
