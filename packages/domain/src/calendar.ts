import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';

/** A calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

/** A moment, as `Date.toISOString` writes it. Instants compare as strings. */
export type Instant = string;

const galicianCalendar = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Madrid',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The day in Galicia at that moment, wherever the phone or the server thinks it is. */
export function dayInGalicia(moment: Date): Day {
  return galicianCalendar.format(moment).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

/** Noon in the device's zone, which no clock change can push into another day. */
export function localNoon(day: Day): Date {
  return parseISO(`${day}T12:00:00`);
}

export function localDay(moment: Date): Day {
  return formatISO(moment, { representation: 'date' });
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(localNoon(text));
}

export function isTimeOfDay(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/** Reads `8:30`, `8.30`, `8h30`, `0830` or `8` as HH:MM. Null if it is no time of day. */
export function readTimeOfDay(typed: string): string | null {
  const match = /^(\d{1,2}?)(?:[:.,h]?(\d{2}))?h?$/i.exec(typed.replace(/\s/g, ''));
  const time = match && `${match[1]?.padStart(2, '0')}:${match[2] ?? '00'}`;
  return time && isTimeOfDay(time) ? time : null;
}

export function plusDays(day: Day, days: number): Day {
  return localDay(addDays(localNoon(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(localNoon(to), localNoon(from));
}

export function oneYearBefore(day: Day): Day {
  return localDay(subYears(localNoon(day), 1));
}
