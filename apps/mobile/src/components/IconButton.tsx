import type { ReactNode } from 'react';

import type { Ink } from '../theme/palettes';
import type { IconName } from '../theme/symbols';
import { RADIUS, themedStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `raised` floats over the map, and `main` is a screen's one floating action. */
  kind?: 'flat' | 'raised' | 'main';
  ink?: Ink;
  disabled?: boolean;
}>;

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'flat',
  ink,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  const isMain = kind === 'main';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.flat, styles[kind]]}
    >
      <Icon name={icon} ink={isMain ? 'onAccent' : ink} size={isMain ? 36 : 24} />
    </Touchable>
  );
}

const SHADOW = '0 2px 8px rgba(0,0,0,0.28)';

const useStyles = themedStyles((palette) => ({
  flat: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  raised: { width: 52, height: 52, backgroundColor: palette.ground, boxShadow: SHADOW },
  main: { width: 68, height: 68, backgroundColor: palette.accent, boxShadow: SHADOW },
}));
