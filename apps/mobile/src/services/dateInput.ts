import type { Day, Language } from '@xeira/domain';
import type { ReactNode } from 'react';

/** Makes a face that the app has drawn open the system's date picker. */
export type DateInputProps = Readonly<{
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
  language: Language;
  appearance: Readonly<{ scheme: 'light' | 'dark'; accent: string }>;
  buttons: Readonly<{ confirm: string; cancel: string }>;
  children: ReactNode;
}>;
