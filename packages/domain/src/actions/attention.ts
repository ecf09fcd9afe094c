import { type Day, daysBetween } from '../calendar';
import type { Action } from './model';

/** The law gives these types a month to reach the registry. */
const TYPES_WITH_DEADLINE = ['treatment', 'fertilisation', 'spreading', 'irrigation'];

const DEADLINE_DAYS = 30;

export const DUE_SOON_DAYS = 7;

export const CONCERNS = ['rejected', 'conflict', 'due'] as const;

export type Concern = (typeof CONCERNS)[number];

/** Negative once overdue. Null if no deadline applies, or the registry has it as submitted. */
export function daysLeftToSubmit(action: Action, today: Day): number | null {
  const isReceived = action.status !== 'draft' && action.syncState === 'synced';
  if (isReceived || action.conflictOf || !TYPES_WITH_DEADLINE.includes(action.typeCode))
    return null;
  return DEADLINE_DAYS - Math.max(0, daysBetween(action.date, today));
}

export function hasConcern(action: Action, concern: Concern, today: Day): boolean {
  switch (concern) {
    case 'rejected':
      return action.syncError !== null;
    case 'conflict':
      return action.conflictOf !== null;
    case 'due':
      return (daysLeftToSubmit(action, today) ?? Infinity) <= DUE_SOON_DAYS;
  }
}
