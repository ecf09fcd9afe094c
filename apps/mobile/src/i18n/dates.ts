import { type Day, type Instant, isDay, type Language, localNoon } from '@xeira/domain';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { gl } from 'date-fns/locale/gl';

// Not `Intl`: neither Chromium nor every phone has its Galician data.
const LOCALES = { gl, es };

export function formatDay(language: Language, day: Day): string {
  return format(localNoon(day), 'd MMM y', { locale: LOCALES[language] });
}

export function formatLongDay(language: Language, day: Day): string {
  return format(localNoon(day), "d 'de' MMMM 'de' y", { locale: LOCALES[language] });
}

/** A field's value may be anything that the registry sent, so what is no day is shown as it is. */
export function formatNumericDay(day: string): string {
  return isDay(day) ? day.split('-').reverse().join('/') : day;
}

export function formatInstant(language: Language, instant: Instant): string {
  return format(instant, 'd MMM y, HH:mm', { locale: LOCALES[language] });
}

export function formatTime(moment: Date): string {
  return format(moment, 'HH:mm');
}
