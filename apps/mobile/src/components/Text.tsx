import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { TYPE } from '../theme/fonts';
import type { Ink } from '../theme/palettes';
import { themedStyles } from '../theme/theme';

type Props = TextProps & Readonly<{ variant?: keyof typeof TYPE; ink?: Ink }>;

export function Text({ variant = 'body', ink = 'ink', style, ...rest }: Props): ReactNode {
  const inks = useInks();
  return <NativeText {...rest} style={[styles.text, styles[variant], inks[ink], style]} />;
}

const styles = StyleSheet.create({ ...TYPE, text: { flexShrink: 1 } });

const useInks = themedStyles(({ scheme, ...colours }) =>
  mapValues(colours, (color) => ({ color }))
);
