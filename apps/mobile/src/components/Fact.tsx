import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/theme';
import { Text } from './Text';

/** A label and its value, side by side where they fit. */
export function Fact({ label, value }: Readonly<{ label: string; value: string }>): ReactNode {
  return (
    <View style={styles.fact}>
      <Text ink="muted">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.l,
  },
});
