import { elementKey, type Action } from '@xeira/domain';
import { useState, type ReactNode } from 'react';

import { typeOf } from '../../application/loadReference';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Screen, ScreenBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useAction } from '../../hooks/actions';
import { useHolding } from '../../hooks/HoldingProvider';
import { typeName } from '../../i18n/actions';
import { formatLongDay } from '../../i18n/dates';
import { describeRefusal } from '../../i18n/faults';
import { formatArea } from '../../i18n/land';
import { joinParts, useWording } from '../../i18n/wording';
import { CONCERN_SIGNS, SYNC_SIGNS } from '../../theme/symbols';
import { useHoldingNavigation, type HoldingScreenProps } from '../routes';
import { ActionTags } from '../shared/ActionTags';
import { ElementRow } from '../shared/ElementRow';
import { HarvestWarning } from '../shared/HarvestWarning';
import { MissingAction } from '../shared/MissingAction';
import { ConflictCard } from './ConflictCard';
import { DetailFooter, DraftTools } from './DetailButtons';
import { factsOf } from './facts';
import { StatusHistory } from './StatusHistory';

const ELEMENTS_SHOWN = 5;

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
        <Land action={action} />
        <Section title={t('detail.facts')}>
          <Card>
            {factsOf(wording, open, action).map(({ key, label, value }) => (
              <Fact key={key} label={label} value={value} />
            ))}
          </Card>
        </Section>
        <StatusHistory action={action} />
        <DraftTools action={action} />
      </ScreenBody>
      <DetailFooter action={action} />
    </Screen>
  );
}

function Land({ action: { elementRefs } }: Readonly<{ action: Action }>): ReactNode {
  const { t } = useWording();
  const { land } = useHolding();
  const navigation = useHoldingNavigation();
  const [shown, setShown] = useState(ELEMENTS_SHOWN);
  if (elementRefs.length === 0)
    return <Notice tone="info" icon="map-outline" text={t('land.none')} />;
  return (
    <Section title={joinParts(t('action.land'), formatArea(land.areaM2(elementRefs)))}>
      <Card>
        {elementRefs.slice(0, shown).map((ref) => (
          <ElementRow
            key={elementKey(ref)}
            element={ref}
            onPress={() => navigation.push('ElementDetail', { refs: [ref] })}
          />
        ))}
        {elementRefs.length > shown && (
          <Button
            kind="secondary"
            label={t('detail.allLand', { total: elementRefs.length })}
            onPress={() => setShown(Infinity)}
          />
        )}
      </Card>
    </Section>
  );
}
