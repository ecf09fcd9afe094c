import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';

/** A label and its value, side by side where they fit. */
export function Fact({ label, value }: Readonly<{ label: string; value: string }>): ReactNode {
  return (
    <Row wrap gap="l" style={styles.fact}>
      <Text ink="muted">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { justifyContent: 'space-between', rowGap: 0 } });
