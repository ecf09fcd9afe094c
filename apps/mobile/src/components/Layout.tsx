import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme/theme';

type Props = ViewProps & Readonly<{ gap?: keyof typeof SPACE; grow?: boolean }>;

export function Column({ gap, grow, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[gap && { gap: SPACE[gap] }, grow && styles.grow, style]} />;
}

export function Row({
  gap = 's',
  wrap,
  style,
  ...rest
}: Props & Readonly<{ wrap?: boolean }>): ReactNode {
  return <Column {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
