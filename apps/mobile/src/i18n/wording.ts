import type { Language } from '@xeira/domain';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** What it takes to put data into the user's words. */
export type Wording = Readonly<{ t: TFunction; language: Language }>;

export function useWording(): Wording {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => ({ t, language }), [t, language]);
}

export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
