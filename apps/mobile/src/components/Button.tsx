import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '../theme/symbols';
import { RADIUS, SPACE, themedStyles, usePalette } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = { primary: 'onAccent', secondary: 'ink', danger: 'danger' } as const;

type Props = Readonly<{
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Takes its share of a row's spare width. */
  grow?: boolean;
}>;

export function Button(props: Props): ReactNode {
  const { label, onPress, kind = 'primary', icon, busy = false, disabled = false, grow } = props;
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.pill, styles[kind], grow && styles.grow]}
    >
      {busy && icon && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && icon && <Icon name={icon} ink={ink} size={20} />}
      <Text variant="strong" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  primary: { backgroundColor: palette.accent, borderColor: palette.accent },
  secondary: { borderColor: palette.outline },
  danger: { borderColor: palette.danger },
  grow: { flexGrow: 1 },
  label: { textAlign: 'center' },
}));
