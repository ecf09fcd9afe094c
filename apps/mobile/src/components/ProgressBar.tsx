import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, themedStyles } from '../theme/theme';
import { Column } from './Layout';
import { Text } from './Text';

type Props = Readonly<{ label: string; done: number; total: number }>;

export function ProgressBar({ label, done, total }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column
      gap="xs"
      role="progressbar"
      aria-label={label}
      aria-valuenow={done}
      aria-valuemin={0}
      aria-valuemax={total}
    >
      <Text variant="small" ink="muted">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * done) / Math.max(total, 1)}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: palette.divider, overflow: 'hidden' },
  bar: { height: 8, backgroundColor: palette.accent },
}));
