import type { Language } from '@xeira/domain';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { createTranslator, preferredLanguage, remembering } from '../i18n';
import { WordingContext } from '../i18n/wording';
import { createRequiredContext } from '../lib/requiredContext';
import { readStoredJson } from '../lib/storedJson';
import { ALL_LAYERS, type ShownLayers } from '../map/layers';
import { useServices } from '../services/services';
import { PALETTES } from '../theme/palettes';
import { PaletteContext } from '../theme/theme';

type Preferences = Readonly<{
  language: Language;
  theme: 'system' | 'light' | 'dark';
  layers: ShownLayers;
}>;

type Value = Preferences & Readonly<{ prefer: (change: Partial<Preferences>) => void }>;

const STORAGE_KEY = 'preferences';

const [PreferencesContext, usePreferences] = createRequiredContext<Value>('Preferences');

export { usePreferences };

/** The phone's own choices. They outlast a sign-out, and hold nothing personal. */
export function PreferencesProvider({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const { keyValues, deviceLanguages, system } = useServices();
  const [chosen, setChosen] = useState<Partial<Preferences> | null>(null);

  useEffect(() => {
    void readStoredJson<Partial<Preferences>>(keyValues, STORAGE_KEY).then((stored) =>
      setChosen(stored ?? {})
    );
  }, [keyValues]);

  const value = useMemo(
    (): Value => ({
      language: preferredLanguage(deviceLanguages),
      theme: 'system',
      layers: ALL_LAYERS,
      ...chosen,
      prefer(change) {
        const next = { ...chosen, ...change };
        setChosen(next);
        keyValues.setItem(STORAGE_KEY, JSON.stringify(next)).catch(system.reportError);
      },
    }),
    [chosen, deviceLanguages, keyValues, system]
  );
  const { language } = value;
  const i18n = useMemo(() => createTranslator(language), [language]);
  const { t } = useTranslation(undefined, { i18n });
  const wording = useMemo(() => ({ t: remembering(t), language }), [t, language]);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = value.theme === 'system' ? systemScheme : value.theme;

  if (!chosen) return null;
  return (
    <PreferencesContext value={value}>
      <PaletteContext value={PALETTES[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <WordingContext value={wording}>{children}</WordingContext>
      </PaletteContext>
    </PreferencesContext>
  );
}
