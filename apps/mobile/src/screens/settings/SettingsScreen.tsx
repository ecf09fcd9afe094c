import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useHolding, useSwitchHolding } from '../../hooks/HoldingProvider';
import { usePreferences } from '../../hooks/PreferencesProvider';
import { useUser } from '../../hooks/UserProvider';
import { useWording } from '../../i18n/wording';
import type { PickerScreenProps } from '../routes';
import { LanguageChoice } from '../shared/LanguageChoice';
import { TabScreen } from '../shared/TabScreen';
import { SignOutButton } from './SignOutButton';
import { TileCacheCard } from './TileCacheCard';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsTab(): ReactNode {
  const { t } = useWording();
  const open = useHolding();
  const switchHolding = useSwitchHolding();
  return (
    <TabScreen title={t('settings.title')}>
      <Settings tileCache={<TileCacheCard open={open} />}>
        <ListRow
          leading={<IconDisc icon="barn" />}
          title={t('settings.switchHolding')}
          detail={open.holding.name}
          onPress={() => switchHolding(null)}
        />
      </Settings>
    </TabScreen>
  );
}

/** Reached from the holding picker, so that someone with no holding can still sign out. */
export function SettingsScreen({ navigation }: PickerScreenProps<'Settings'>): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('settings.title')} onBack={() => navigation.goBack()}>
      <Settings tileCache={<TileCacheCard />} />
    </Screen>
  );
}

function Settings({
  tileCache,
  children,
}: Readonly<{ tileCache: ReactNode; children?: ReactNode }>): ReactNode {
  const { t } = useWording();
  const { session } = useUser();
  const { theme, prefer } = usePreferences();
  return (
    <ScreenBody>
      <Card>
        <ListRow
          leading={<IconDisc icon="account-outline" />}
          title={session.displayName}
          detail={t('settings.nationalId', { id: session.nationalIdMasked })}
        />
        {children}
      </Card>
      <Section title={t('settings.language')}>
        <LanguageChoice />
      </Section>
      <Section title={t('settings.theme')}>
        <Choice
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(chosen) => prefer({ theme: chosen })}
        />
      </Section>
      <Section title={t('tiles.title')}>{tileCache}</Section>
      <Section title={t('settings.privacy')}>
        <Text ink="muted">{t('settings.privacyText')}</Text>
      </Section>
      <SignOutButton />
      <Text variant="small" ink="muted">
        Xeira {Constants.expoConfig?.version}
      </Text>
    </ScreenBody>
  );
}
