import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../i18n/wording';
import { SPACE, themedStyles } from '../theme/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Children = Readonly<{ children: ReactNode }>;

type Props = Children &
  Readonly<{ title?: string; subtitle?: string; onBack?: () => void; tools?: ReactNode }>;

export function Screen({ title, subtitle, onBack, tools, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {title !== undefined && (
        <Row gap="xs" style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
          <Column grow>
            <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" ink="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {tools}
        </Row>
      )}
      {children}
    </View>
  );
}

export function ScreenBody({ children }: Children): ReactNode {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={BODY_STYLE}>
      {children}
    </ScrollView>
  );
}

/** The main buttons, at the thumb. Over a tab bar it needs no room for the home bar. */
export function ScreenFooter({
  children,
  overTabs,
}: Children & Readonly<{ overTabs?: boolean }>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: SPACE.m + (overTabs ? 0 : bottom) }]}>
      {children}
    </View>
  );
}

export const BODY_STYLE = {
  flexGrow: 1,
  gap: 20,
  paddingHorizontal: SPACE.l,
  paddingTop: SPACE.s,
  paddingBottom: 48,
};

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  header: { minHeight: 64, paddingLeft: SPACE.l, paddingRight: SPACE.s, paddingVertical: SPACE.xs },
  headerWithBack: { paddingLeft: SPACE.xs },
  footer: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.divider,
    backgroundColor: palette.ground,
  },
}));
