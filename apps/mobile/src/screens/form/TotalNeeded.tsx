import { type FieldValues, productNeeded } from '@xeira/domain';
import type { ReactNode } from 'react';

import { Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { formatAmount } from '../../i18n/actions';
import { useWording } from '../../i18n/wording';

export function TotalNeeded({
  values,
  line,
}: Readonly<{ values: FieldValues; line: number }>): ReactNode {
  const { t } = useWording();
  const needed = productNeeded(values, line);
  if (!needed) return null;
  return (
    <Row>
      {needed.kind === 'amount' ? (
        <Tag
          icon="beaker-outline"
          tone="accent"
          label={`${t('mix.total')}: ${formatAmount(needed)}`}
        />
      ) : (
        <Tag icon="beaker-question-outline" tone="info" label={t('mix.needsSprayVolume')} />
      )}
    </Row>
  );
}
