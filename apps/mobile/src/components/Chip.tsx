import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Tone } from '../theme/palettes';
import type { IconName } from '../theme/symbols';
import { RADIUS, SPACE, themedStyles, usePalette } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Readonly<{
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}>;

export function Chip({
  label,
  onPress,
  icon,
  tone,
  selected = false,
  role = 'button',
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const ink = tone ?? (selected ? 'accent' : undefined);
  const shownIcon = selected && role !== 'button' ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        ink && {
          backgroundColor: palette[`${ink}Tint`],
          borderColor: palette[selected ? ink : (`${ink}Tint` as const)],
        },
      ]}
    >
      {shownIcon && <Icon name={shownIcon} ink={ink ?? 'muted'} size={20} />}
      <Text variant={ink ? 'strong' : 'body'} ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipStrip({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.l },
  stripContent: { gap: SPACE.s, paddingHorizontal: SPACE.l },
}));
