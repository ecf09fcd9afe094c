import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../lib/requiredContext';
import { RADIUS, SPACE, themedStyles } from '../theme/theme';
import { Text } from './Text';

const SHOWN_MS = 5000;

/** Above the tab bar and the main button. */
const LIFT = 164;

const [ToastContext, useToast] = createRequiredContext<(text: string) => void>('Toast');

export { useToast };

export function ToastProvider({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ text: string } | null>(null);
  const show = useCallback((text: string) => setToast({ text }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: bottom + LIFT }]}>
          <Text ink="ground">{toast.text}</Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: palette.ink,
    pointerEvents: 'none',
  },
}));
