import { type Action, daysLeftToSubmit, DUE_SOON_DAYS, hasConcern } from '@xeira/domain';
import type { ReactNode } from 'react';

import { Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { useToday } from '../../hooks/useToday';
import { describeDeadline } from '../../i18n/actions';
import { useWording } from '../../i18n/wording';
import type { Tone } from '../../theme/palettes';
import { CONCERN_SIGNS, STATUS_SIGNS } from '../../theme/symbols';

/** An action's status, and whatever about it needs attention. */
export function ActionTags({
  action,
  children,
}: Readonly<{ action: Action; children?: ReactNode }>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const daysLeft = daysLeftToSubmit(action, today);
  const concerns = (['rejected', 'conflict'] as const).filter((concern) =>
    hasConcern(action, concern, today)
  );
  return (
    <Row wrap gap="xs">
      <Tag {...STATUS_SIGNS[action.status]} label={t(`status.${action.status}`)} />
      {children}
      {concerns.map((concern) => (
        <Tag key={concern} {...CONCERN_SIGNS[concern]} label={t(`concern.${concern}`)} />
      ))}
      {daysLeft !== null && (
        <Tag
          icon={CONCERN_SIGNS.due.icon}
          tone={urgencyOf(daysLeft)}
          label={describeDeadline(wording, daysLeft)}
        />
      )}
    </Row>
  );
}

function urgencyOf(daysLeft: number): Tone {
  if (daysLeft < 0) return 'danger';
  return daysLeft <= DUE_SOON_DAYS ? 'warning' : 'info';
}
