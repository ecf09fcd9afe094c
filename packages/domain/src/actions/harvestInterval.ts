import { maxBy } from 'es-toolkit';

import { type Day, plusDays } from '../calendar';
import { FIELD } from './actionType';
import type { ActionContent } from './model';
import { keyOnLine, LINE_NUMBERS } from './productLines';

const TREATMENT = 'treatment';

/** Work that takes produce or feed off the land. */
const HARVESTING = ['harvest', 'mowing', 'grazing'];

const LONGEST_INTERVAL_DAYS = 365;

export type HarvestInterval = Readonly<{ treatedOn: Day; product: string; safeFrom: Day }>;

export function isHarvesting(typeCode: string): boolean {
  return HARVESTING.includes(typeCode);
}

/** The longest pre-harvest interval among a treatment's products, as read off their labels. */
export function harvestIntervalOf({
  typeCode,
  date,
  values,
}: ActionContent): HarvestInterval | null {
  if (typeCode !== TREATMENT) return null;
  const lines = LINE_NUMBERS.map((line) => ({
    product: String(values[keyOnLine(FIELD.product, line)] ?? ''),
    days: Math.ceil(Number(values[keyOnLine(FIELD.safetyDays, line)])),
  })).filter(({ days }) => days > 0);
  const longest = maxBy(lines, ({ days }) => days);
  if (!longest) return null;
  const safeFrom = plusDays(date, Math.min(longest.days, LONGEST_INTERVAL_DAYS));
  return { treatedOn: date, product: longest.product, safeFrom };
}
