import type { ReactNode } from 'react';

import { typeOf } from '../../application/loadReference';
import { Notice } from '../../components/Notice';
import { Screen, ScreenBody } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { useAction } from '../../hooks/actions';
import { useHolding } from '../../hooks/HoldingProvider';
import { typeName } from '../../i18n/actions';
import { formatLongDay } from '../../i18n/dates';
import { describeRefusal } from '../../i18n/faults';
import { useWording } from '../../i18n/wording';
import { CONCERN_SIGNS, SYNC_SIGNS } from '../../theme/symbols';
import type { HoldingScreenProps } from '../routes';
import { ActionTags } from '../shared/ActionTags';
import { HarvestWarning } from '../shared/HarvestWarning';
import { MissingAction } from '../shared/MissingAction';
import { ActionFacts } from './ActionFacts';
import { ActionLand } from './ActionLand';
import { ConflictCard } from './ConflictCard';
import { DetailFooter, DraftTools } from './DetailButtons';
import { StatusHistory } from './StatusHistory';

export function ActionDetailScreen({
  navigation,
  route,
}: HoldingScreenProps<'ActionDetail'>): ReactNode {
  const wording = useWording();
  const { t, language } = wording;
  const open = useHolding();
  const action = useAction(route.params.localId);
  if (!action) return <MissingAction isGone={action === null} />;

  const { syncState, syncError } = action;
  const type = typeOf(open, action.typeCode);
  return (
    <Screen
      title={typeName(wording, type)}
      subtitle={formatLongDay(language, action.date)}
      onBack={() => navigation.goBack()}
    >
      <ScreenBody>
        <ActionTags action={action}>
          <Tag {...SYNC_SIGNS[syncState]} label={t(`syncState.${syncState}`)} />
        </ActionTags>
        {syncState === 'queued' && action.status !== 'draft' && (
          <Notice {...SYNC_SIGNS.queued} text={t('detail.notYetSent')} />
        )}
        {syncError && (
          <Notice
            {...CONCERN_SIGNS.rejected}
            title={t('detail.refused')}
            text={describeRefusal(wording, type, syncError)}
          />
        )}
        {action.restored && (
          <Notice tone="warning" icon="delete-restore" text={t('detail.restored')} />
        )}
        {action.conflictOf !== null && <ConflictCard copy={action} />}
        <HarvestWarning content={action} />
        <ActionLand action={action} />
        <ActionFacts action={action} />
        <StatusHistory action={action} />
        <DraftTools action={action} />
      </ScreenBody>
      <DetailFooter action={action} />
    </Screen>
  );
}
