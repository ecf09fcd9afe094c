import { type Action, elementKey } from '@xeira/domain';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useHolding } from '../../hooks/HoldingProvider';
import { formatArea } from '../../i18n/land';
import { joinParts, useWording } from '../../i18n/wording';
import { useHoldingNavigation } from '../routes';
import { ElementRow } from '../shared/ElementRow';
import { ShowOnMapButton } from '../shared/ShowOnMapButton';

const ELEMENTS_SHOWN = 5;

export function ActionLand({ action: { elementRefs } }: Readonly<{ action: Action }>): ReactNode {
  const { t } = useWording();
  const { land } = useHolding();
  const navigation = useHoldingNavigation();
  const [shown, setShown] = useState(ELEMENTS_SHOWN);
  if (elementRefs.length === 0) return <Section title={t('land.none')} />;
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
        <ShowOnMapButton refs={elementRefs} />
      </Card>
    </Section>
  );
}
