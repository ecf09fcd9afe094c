import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme/theme';

type Props = ViewProps & Readonly<{ gap?: keyof typeof SPACE; grow?: boolean }>;

export function Column({ gap, grow, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[gap && gaps[gap], grow && styles.grow, style]} />;
}

export function Row({
  gap = 's',
  grow,
  wrap,
  style,
  ...rest
}: Props & Readonly<{ wrap?: boolean }>): ReactNode {
  return (
    <View
      {...rest}
      style={[gaps[gap], grow && styles.grow, styles.row, wrap && styles.wrap, style]}
    />
  );
}

const gaps = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
