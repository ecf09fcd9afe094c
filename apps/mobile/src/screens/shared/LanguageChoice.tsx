import { LANGUAGES } from '@xeira/domain';
import type { ReactNode } from 'react';

import { Choice } from '../../components/Choice';
import { usePreferences } from '../../hooks/PreferencesProvider';
import { LANGUAGE_NAMES } from '../../i18n';
import { useWording } from '../../i18n/wording';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice(): ReactNode {
  const { t } = useWording();
  const { language, prefer } = usePreferences();
  return (
    <Choice
      label={t('settings.language')}
      options={OPTIONS}
      value={language}
      onChange={(chosen) => prefer({ language: chosen })}
    />
  );
}
