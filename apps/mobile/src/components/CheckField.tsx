import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { PALETTES } from '../theme/palettes';
import { SPACE, TARGET, usePalette } from '../theme/theme';
import { FieldMessage, type FieldProps } from './FieldFrame';
import { Column } from './Layout';
import { Text } from './Text';

type Props = FieldProps & Readonly<{ value: boolean; onChange: (value: boolean) => void }>;

export function CheckField({ label, hint, error, value, onChange }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Column>
      {/* The whole row takes the thumb. A screen reader finds the box alone. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Checkbox
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          // The library's tick is always white, so it needs the dark green in both themes.
          color={value ? PALETTES.light.accent : palette.outline}
          style={styles.box}
        />
        <Text variant="strong">{label}</Text>
      </Pressable>
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  box: { width: 28, height: 28, borderRadius: 6 },
});
