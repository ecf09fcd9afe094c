import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Tone } from '../theme/palettes';
import type { IconName } from '../theme/symbols';
import { SPACE, usePalette } from '../theme/theme';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Text } from './Text';

type Props = Readonly<{
  /** Without one, it shows that something is loading. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  children?: ReactNode;
}>;

export function EmptyState({ icon, tone, title, text, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Column gap="m" style={styles.empty}>
      {icon ? (
        <IconDisc icon={icon} tone={tone} size={88} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      )}
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {text && (
        <Text ink="muted" style={styles.centred}>
          {text}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  centred: { textAlign: 'center' },
});
