import { type Action, linesInUse, lineValues, productNeeded, slotsOf } from '@xeira/domain';
import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';

import { typeOf } from '../../application/loadReference';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Section } from '../../components/Section';
import { useHolding } from '../../hooks/HoldingProvider';
import { describeValues, type FactText, formatAmount } from '../../i18n/actions';
import { useWording } from '../../i18n/wording';
import { factsOf } from './facts';

/** A card for each product of a mix, then one for everything else. */
export function ActionFacts({ action }: Readonly<{ action: Action }>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const open = useHolding();
  const { values } = action;
  const type = typeOf(open, action.typeCode);

  function totalOn(line: number): FactText[] {
    const needed = productNeeded(values, line);
    return needed?.kind === 'amount'
      ? [{ key: '_total', label: t('mix.total'), value: formatAmount(needed) }]
      : [];
  }

  const lineKeys = (type ? slotsOf(type, values) : [])
    .filter(({ field }) => field.repeats)
    .map(({ key }) => key);
  const products =
    type && lineKeys.length > 0
      ? linesInUse(type, values).map((line) => [
          ...describeValues(wording, type, lineValues(type, values, line)),
          ...totalOn(line),
        ])
      : [];
  const rest = factsOf(wording, open, { ...action, values: omit(values, lineKeys) });

  return (
    <Section title={t('detail.facts')}>
      {[...products, rest].map(
        (facts, index) =>
          facts.length > 0 && (
            <Card key={index}>
              {facts.map(({ key, label, value }) => (
                <Fact key={key} label={label} value={value} />
              ))}
            </Card>
          )
      )}
    </Section>
  );
}
