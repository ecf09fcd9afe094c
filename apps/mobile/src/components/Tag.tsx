import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palettes';
import type { IconName } from '../theme/symbols';
import { RADIUS, SPACE, usePalette } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = Readonly<{ label: string; icon: IconName; tone: Tone }>;

/** A state, told by icon, word and colour. */
export function Tag({ label, icon, tone }: Props): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon name={icon} ink={tone} size={16} />
      <Text variant="tag" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
    borderRadius: RADIUS.field,
  },
});
