import type { Action } from '@xeira/domain';
import type { ReactNode } from 'react';

import { typeOf } from '../../application/loadReference';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useHolding } from '../../hooks/HoldingProvider';
import { formatInstant } from '../../i18n/dates';
import { describeRefusal } from '../../i18n/faults';
import { joinParts, useWording } from '../../i18n/wording';
import { CONCERN_SIGNS, STATUS_SIGNS } from '../../theme/symbols';

export function StatusHistory({ action }: Readonly<{ action: Action }>): ReactNode {
  const wording = useWording();
  const { t, language } = wording;
  const type = typeOf(useHolding(), action.typeCode);
  return (
    <Section title={t('detail.history')}>
      <Card testID="history">
        {action.history.map(({ to, at, source, refusal }, index) => (
          <ListRow
            key={index}
            leading={
              <IconDisc {...(refusal ? CONCERN_SIGNS.rejected : STATUS_SIGNS[to])} size={36} />
            }
            title={joinParts(t(`status.${to}`), refusal && t('concern.rejected'))}
            detail={joinParts(
              formatInstant(language, at),
              t(`detail.source.${source}`),
              refusal && describeRefusal(wording, type, refusal)
            )}
          />
        ))}
      </Card>
    </Section>
  );
}
