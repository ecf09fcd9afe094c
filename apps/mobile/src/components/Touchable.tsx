import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';

import { TARGET } from '../theme/theme';

type Props = Omit<PressableProps, 'style'> & Readonly<{ style?: StyleProp<ViewStyle> }>;

/** The base of every control: big enough for a thumb, and visibly pressed. */
export function Touchable({ style, role = 'button', ...rest }: Props): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.faded]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  faded: { opacity: 0.55 },
});
