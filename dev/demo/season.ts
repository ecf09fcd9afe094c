import type { Day, Land, LandIndex } from '@xeira/domain';
import {
  dayInGalicia,
  FIELD,
  indexLand,
  interiorPoint,
  plusDays,
  refOf,
  toHectares,
} from '@xeira/domain';
import { memoize, range, round } from 'es-toolkit';

import type { PastAction } from '../registry/desk';
import type { Random } from './random';
import type { Trade } from './trades';

const SEASON_DAYS = 350;
const AWAITING_VALIDATION_DAYS = 20;

/** About two metres, so that no two fixes in a parcel are the same. */
const FIX_SCATTER = 0.00002;

const NOTES = [
  '',
  '',
  '',
  'Tempo seco, sen vento',
  'Rematado pola tarde',
  'Terreo moi húmido na parte baixa',
  'Con axuda dos veciños',
];

const middleOf = memoize(interiorPoint);

/** A year of work that ends yesterday, oldest first. */
export function generateSeason(
  random: Random,
  trade: Trade,
  land: Land,
  count: number
): PastAction[] {
  const index = indexLand(land);
  const today = dayInGalicia(new Date());
  return range(count).map((position) => {
    const daysAgo = Math.ceil(((count - position) / count) * SEASON_DAYS);
    return {
      status: daysAgo > AWAITING_VALIDATION_DAYS ? 'finalised' : 'pending_validation',
      content: generateContent(random, trade, { land, index }, plusDays(today, -daysAgo)),
    };
  });
}

function generateContent(
  random: Random,
  trade: Trade,
  { land, index }: { land: Land; index: LandIndex },
  date: Day
): PastAction['content'] {
  const month = Number(date.slice(5, 7));
  const { typeCode, values } = random.pick(trade.jobs.filter((job) => job.months.includes(month)));
  const crop = { kind: 'crop', id: random.pick(land.crops).id } as const;
  const inCrop = index.enclosuresOf([crop]);
  const worked = inCrop.slice(random.whole(0, inCrop.length - 1)).slice(0, random.whole(1, 3));
  const elementRefs = random.next() < 0.2 ? [crop] : worked.map(refOf);

  const { lat, lng } = middleOf(random.pick(worked).geometry);
  const scatter = (degrees: number): number =>
    round(degrees + random.between(-FIX_SCATTER, FIX_SCATTER), 6);
  const fix =
    random.next() < 0.8
      ? { lat: scatter(lat), lng: scatter(lng), gpsAccuracyM: random.whole(4, 18) }
      : { lat: null, lng: null, gpsAccuracyM: null };

  const treatedArea = { [FIELD.treatedArea]: toHectares(index.areaM2(elementRefs)) };
  return {
    typeCode,
    date,
    elementRefs,
    ...fix,
    values: typeCode === 'treatment' ? { ...values, ...treatedArea } : values,
    notes: random.pick(NOTES),
  };
}
