import type { Language } from '@xeira/domain';
import type { TFunction } from 'i18next';

import { createRequiredContext } from '../lib/requiredContext';

/** What it takes to put data into the user's words. */
export type Wording = Readonly<{ t: TFunction; language: Language }>;

/** One for the whole app: `useTranslation` is slow enough to show when every row calls it. */
export const [WordingContext, useWording] = createRequiredContext<Wording>('Wording');

export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
