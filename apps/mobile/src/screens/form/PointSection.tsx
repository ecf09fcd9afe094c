import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useHolding } from '../../hooks/HoldingProvider';
import { givesFixes, useLocationAccess } from '../../hooks/location';
import { describePoint } from '../../i18n/actions';
import { useWording } from '../../i18n/wording';
import { strayDistanceM, WORST_ACCURACY_M } from '../../map/fixes';
import { pointInside } from '../../map/pins';
import { useFormNavigation } from '../routes';
import { LocationNotice } from '../shared/LocationNotice';
import { useForm } from './FormProvider';

/** The location library never gives up by itself. */
const PATIENCE_MS = 30_000;

/** Where the action took place. It is optional, so waiting for a fix never blocks a save. */
export function PointSection(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useFormNavigation();
  const { form, seeking } = useForm();
  const { point } = form;
  const isSeeking = givesFixes(useLocationAccess()) && seeking !== null;
  const absence = t(isSeeking ? 'point.searching' : 'point.none');

  return (
    <FieldFrame label={t('point.title')}>
      <Card>
        <ListRow
          icon={point ? 'map-marker-check-outline' : 'map-marker-question-outline'}
          title={point ? describePoint(wording, point.accuracyM) : absence}
          detail={t(point ? 'point.move' : 'point.place')}
          onPress={() => navigation.navigate('PinMap')}
        />
      </Card>
      {isSeeking && <PoorSignalNotice accuracyM={seeking.poorFix?.accuracyM ?? null} />}
      {!point && <LocationNotice />}
    </FieldFrame>
  );
}

function PoorSignalNotice({ accuracyM }: Readonly<{ accuracyM: number | null }>): ReactNode {
  const { t } = useWording();
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  const isVague = accuracyM !== null && accuracyM > WORST_ACCURACY_M;
  if (!isVague && !isOverdue) return null;
  const text = isVague
    ? t('point.vague', { metres: Math.ceil(accuracyM), limit: WORST_ACCURACY_M })
    : t('point.noSignal');
  return <Notice tone="warning" icon="crosshairs-question" text={text} />;
}

export function StrayPointWarning(): ReactNode {
  const { t } = useWording();
  const { land } = useHolding();
  const { form, change } = useForm();
  const { point, elementRefs } = form;
  const metres = useMemo(
    () => point && strayDistanceM(land, elementRefs, point),
    [elementRefs, land, point]
  );
  if (metres === null) return null;

  function moveInside(): void {
    const inside = pointInside(land, elementRefs);
    if (inside) change({ point: { ...inside, accuracyM: null } });
  }

  return (
    <Notice
      tone="warning"
      icon="map-marker-alert-outline"
      text={t('point.stray', { metres: Math.round(metres) })}
    >
      <Button kind="secondary" label={t('point.moveInside')} onPress={moveInside} />
    </Notice>
  );
}
