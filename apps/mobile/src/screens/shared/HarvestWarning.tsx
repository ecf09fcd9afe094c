import { type ActionContent, FIELD, isHarvesting } from '@xeira/domain';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useGroundKeys, useHarvestInterval } from '../../hooks/actions';
import { describeInterval } from '../../i18n/actions';
import { useWording } from '../../i18n/wording';

type Props = Readonly<{ content: ActionContent }>;

/** Warns of a harvest, mowing or grazing inside a treatment's interval. It never blocks. */
export function HarvestWarning({ content }: Props): ReactNode {
  return isHarvesting(content.typeCode) && <IntervalNotice content={content} />;
}

function IntervalNotice({ content: { date, elementRefs, values } }: Props): ReactNode {
  const wording = useWording();
  const endDate = String(values[FIELD.endDate] ?? date);
  const interval = useHarvestInterval(
    useGroundKeys(elementRefs),
    date,
    endDate > date ? endDate : date
  );
  if (!interval) return null;

  const { safeFrom, cause } = describeInterval(wording, interval);
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={wording.t('interval.inside')}
      text={`${cause} ${safeFrom}.`}
    />
  );
}
