import { cropName, type ElementRef, isParcel, onSameGround, sigpacReference } from '@xeira/domain';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { useHolding } from '../../hooks/HoldingProvider';
import { describeUse, formatArea } from '../../i18n/land';
import { useWording } from '../../i18n/wording';

export function ElementFacts({ element: ref }: Readonly<{ element: ElementRef }>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { land } = useHolding();
  const element = land.find(ref);
  if (!element) return null;

  // A cadastral unit has no crop or use of its own: they are those of the enclosures under it.
  const isCadastral = element.kind === 'cadastral';
  const ground = isCadastral
    ? onSameGround(land, [ref]).filter(({ kind }) => kind === 'enclosure')
    : [ref];
  const enclosures = land.enclosuresOf(ground);
  const crops = uniq(land.cropsOn(ground).map(cropName));
  const uses = uniq(enclosures.map(({ useCode }) => useCode)).map((code) =>
    describeUse(wording, code)
  );

  return (
    <Card>
      {element.kind === 'enclosure' && (
        <>
          <Fact label={t('element.sigpac')} value={sigpacReference(element)} />
          <Fact
            label={t('element.numbers')}
            value={[element.polygon, element.parcel, element.enclosure].join(' · ')}
          />
        </>
      )}
      {isCadastral && <Fact label={t('element.cadastralRef')} value={element.cadastralRef} />}
      {element.kind === 'crop' && (
        <Fact label={t('element.campaign')} value={String(element.campaign)} />
      )}
      {element.kind === 'unit' && <Fact label={t('element.unitName')} value={element.name} />}
      {!isParcel(element) && (
        <Fact label={t('layer.enclosure')} value={String(enclosures.length)} />
      )}
      <Fact label={t('element.area')} value={formatArea(land.areaM2([ref]))} />
      <Fact label={t('element.crop')} value={crops.join(', ') || t('element.noCrop')} />
      {uses.length > 0 && <Fact label={t('element.use')} value={uses.join(', ')} />}
    </Card>
  );
}
