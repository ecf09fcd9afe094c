import type { Holding } from '@xeira/domain';
import type { ReactNode } from 'react';

import { typeOf } from '../../application/loadReference';
import { Text } from '../../components/Text';
import type { StoredAction } from '../../db/types';
import { useHolding, useSwitchHolding } from '../../hooks/HoldingProvider';
import { useObservable } from '../../hooks/useObservable';
import { useUser } from '../../hooks/UserProvider';
import { formatTime } from '../../i18n/dates';
import { describeRefusal } from '../../i18n/faults';
import { landSummary } from '../../i18n/land';
import { joinParts, useWording } from '../../i18n/wording';
import { waitLeftMs } from '../../sync/backoff';
import { operationFor } from '../../sync/records';
import { useHoldingNavigation } from '../routes';
import { ActionRow } from '../shared/ActionRow';

type Props = Readonly<{ action: StoredAction; holding?: Holding }>;

/** An unsent change, of this holding or another, with what is holding it up. */
export function UnsentRow({ action, holding }: Props): ReactNode {
  const wording = useWording();
  const navigation = useHoldingNavigation();
  const switchHolding = useSwitchHolding();
  const open = useHolding();
  const { localId, syncError } = action;
  const isHere = action.holdingId === open.holding.id;

  function show(): void {
    if (isHere) navigation.navigate('ActionDetail', { localId });
    else if (holding) switchHolding({ holding, localId });
  }

  return (
    <ActionRow
      action={action}
      place={isHere ? landSummary(wording, open, action.elementRefs) : (holding?.name ?? '')}
      onPress={action.deleted ? undefined : show}
    >
      {syncError ? (
        <Text ink="danger">
          {describeRefusal(wording, typeOf(open, action.typeCode), syncError)}
        </Text>
      ) : (
        <NextStep action={action} />
      )}
    </ActionRow>
  );
}

function NextStep({ action }: Props): ReactNode {
  const { t } = useWording();
  const { queue, system } = useUser().workspace;
  const op = useObservable(queue.ops, (ops) =>
    ops.find((each) => each.actionLocalId === action.localId)
  );
  if (action.conflictOf !== null) return <Text variant="small">{t('sync.needsDecision')}</Text>;

  const now = system.now();
  const waitMs = op ? waitLeftMs(op, now) : 0;
  const nextTry =
    waitMs > 0 && t('sync.nextTry', { time: formatTime(new Date(now.getTime() + waitMs)) });
  return (
    <Text variant="small">{joinParts(t(`sync.operation.${operationFor(action)}`), nextTry)}</Text>
  );
}
