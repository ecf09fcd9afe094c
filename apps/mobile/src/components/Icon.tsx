import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { Ink } from '../theme/palettes';
import type { IconName } from '../theme/symbols';
import { usePalette } from '../theme/theme';

type Props = Readonly<{ name: IconName; ink?: Ink; colour?: string; size?: number }>;

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, ink = 'ink', colour, size = 24 }: Props): ReactNode {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={colour ?? palette[ink]} />
  );
}
