import { elementKey, type ElementRef, isInHolding } from '@xeira/domain';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Chip, ChipStrip } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { useHolding } from '../../hooks/HoldingProvider';
import { describeFault } from '../../i18n/faults';
import { elementTitle, landSummary } from '../../i18n/land';
import { joinParts, useWording } from '../../i18n/wording';
import { parcelsNear } from '../../map/atlas';
import { ELEMENT_ICONS } from '../../theme/symbols';
import { useFormNavigation } from '../routes';
import { useFilledForm } from './filledForm';
import { useForm } from './FormProvider';
import { Flaggable } from './FormScroll';
import { useLandChoice } from './useLandChoice';

const PARCELS_NAMED = 3;
const NEIGHBOURS_OFFERED = 5;

/** A stated accuracy holds only two times in three, so the true place may be some way further. */
const NEIGHBOUR_REACH_M = 15;

export function LandSection(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useFormNavigation();
  const open = useHolding();
  const { refs, tally, includes, replace } = useLandChoice();
  const { memory, flagged } = useFilledForm();
  const neighbours = useNeighbours(refs);
  const fault = flagged.elementRefs;
  const hasRetired = refs.some((ref) => !isInHolding(open.land, ref));
  const isAsLastTime = includes(memory.lastLand) && refs.length === memory.lastLand.length;

  return (
    <Flaggable isFlagged={fault !== undefined}>
      <FieldFrame required label={t('action.land')} error={fault && describeFault(wording, fault)}>
        <Card testID="land-field">
          <ListRow
            icon={ELEMENT_ICONS[refs[0]?.kind ?? 'enclosure']}
            title={
              refs.length > 0 ? landSummary(wording, open, refs, PARCELS_NAMED) : t('land.choose')
            }
            detail={joinParts(refs.length > 0 && tally, hasRetired && t('land.retired'))}
            onPress={() => navigation.navigate('Land')}
          />
        </Card>
      </FieldFrame>
      {neighbours.length > 0 && (
        <ChipStrip>
          {neighbours.map((parcel) => (
            <Chip
              key={elementKey(parcel)}
              icon="near-me"
              label={elementTitle(wording, open, parcel)}
              onPress={() => replace([parcel])}
            />
          ))}
        </ChipStrip>
      )}
      <ChipStrip>
        {memory.lastLand.length > 0 && !isAsLastTime && (
          <Chip
            icon="history"
            label={t('land.sameAsLast')}
            onPress={() => replace(memory.lastLand)}
          />
        )}
        {open.groups.map((group) => (
          <Chip
            key={group.id}
            icon="folder-outline"
            label={group.name}
            onPress={() => replace(group.elementRefs)}
          />
        ))}
        <Chip
          icon="map-outline"
          label={t('land.pickOnMap')}
          onPress={() => navigation.navigate('LandMap')}
        />
      </ChipStrip>
    </Flaggable>
  );
}

/** Parcels are often narrower than a fix is accurate, so any of these may be the right one. */
function useNeighbours(chosen: readonly ElementRef[]): ElementRef[] {
  const { land } = useHolding();
  const { point } = useForm().form;
  if (!point || chosen.length > 1) return [];
  const near = parcelsNear(land, point, (point.accuracyM ?? 0) + NEIGHBOUR_REACH_M);
  return near
    .filter(({ kind, id }) => kind === near[0]?.kind && id !== chosen[0]?.id)
    .slice(0, NEIGHBOURS_OFFERED);
}
