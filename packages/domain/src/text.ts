import { deburr } from 'es-toolkit';

export const LANGUAGES = ['gl', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Labelled = Readonly<{ labelGl: string; labelEs: string }>;

export function labelIn(language: Language, { labelGl, labelEs }: Labelled): string {
  return language === 'gl' ? labelGl : labelEs;
}

/** Text as a search sees it: no case, accents or extra spaces. */
export function foldText(text: string): string {
  return deburr(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** A search matches where every one of its words is found, in any order. */
export function searchWords(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}

export function hasEveryWord(foldedText: string, words: readonly string[]): boolean {
  return words.every((word) => foldedText.includes(word));
}
