import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '../theme/theme';
import { Touchable } from './Touchable';

type Props = ViewProps & Readonly<{ onPress?: () => void; disabled?: boolean }>;

export function Card({ onPress, disabled, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      {...rest}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, style]}
    />
  ) : (
    <View {...rest} style={[styles.card, style]} />
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.m, padding: 14, borderRadius: RADIUS.card, backgroundColor: palette.card },
}));
