import { type ActionContent, formatNumber } from '@xeira/domain';

import { type Reference, typeOf } from '../../application/loadReference';
import { describePoint, describeValues, type FactText } from '../../i18n/actions';
import { formatLongDay } from '../../i18n/dates';
import type { Wording } from '../../i18n/wording';

const COORDINATE_DECIMALS = 6;

/** All that an action records, its type and land aside. */
export function factsOf(wording: Wording, reference: Reference, action: ActionContent): FactText[] {
  const { t, language } = wording;
  const { typeCode, date, values, notes } = action;
  return [
    { key: '_date', label: t('action.date'), value: formatLongDay(language, date) },
    ...describeValues(wording, typeOf(reference, typeCode), values),
    { key: '_point', label: t('point.title'), value: placeOf(wording, action) },
    ...(notes === '' ? [] : [{ key: '_notes', label: t('action.notes'), value: notes }]),
  ];
}

function placeOf(wording: Wording, { lat, lng, gpsAccuracyM }: ActionContent): string {
  if (lat === null || lng === null) return wording.t('point.none');
  const coordinates = [lat, lng].map((degrees) => formatNumber(degrees, COORDINATE_DECIMALS));
  return `${coordinates.join('; ')} (${describePoint(wording, gpsAccuracyM)})`;
}
