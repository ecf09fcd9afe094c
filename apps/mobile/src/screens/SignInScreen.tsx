import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import icon from '../../assets/icon.png';
import { IconDisc } from '../components/IconDisc';
import { Column, Row } from '../components/Layout';
import { Screen, ScreenBody, ScreenFooter } from '../components/Screen';
import { Text } from '../components/Text';
import { useWording } from '../i18n/wording';
import { RADIUS, SPACE } from '../theme/theme';
import { LanguageChoice } from './shared/LanguageChoice';
import { SignInButton } from './shared/SignInButton';

const PROMISES = [
  { key: 'offline', icon: 'signal-off' },
  { key: 'map', icon: 'map-outline' },
  { key: 'registry', icon: 'cloud-check-outline' },
] as const;

export function SignInScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen>
      <ScreenBody>
        <Column style={styles.language}>
          <LanguageChoice />
        </Column>
        <Column gap="xl" style={styles.welcome}>
          <Column gap="xs">
            <Image source={icon} alt="" aria-hidden style={styles.icon} />
            <Text role="heading" variant="display">
              Xeira
            </Text>
            <Text variant="heading" ink="muted">
              {t('signIn.tagline')}
            </Text>
          </Column>
          <Column gap="m">
            {PROMISES.map((promise) => (
              <Row key={promise.key} gap="m">
                <IconDisc icon={promise.icon} />
                <Text>{t(`signIn.promise.${promise.key}`)}</Text>
              </Row>
            ))}
          </Column>
        </Column>
      </ScreenBody>
      <ScreenFooter>
        <SignInButton label={t('signIn.asCitizen')} />
        <Text variant="small" ink="muted" style={styles.note}>
          {t('signIn.note')}
        </Text>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignItems: 'flex-end', paddingTop: SPACE.s },
  welcome: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.s },
  icon: { width: 88, height: 88, borderRadius: RADIUS.sheet, marginBottom: SPACE.s },
  note: { textAlign: 'center' },
});
