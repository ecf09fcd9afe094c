import { FIELD, keyOnLine, LIMITS, LINE_NUMBERS, productNames } from '@xeira/domain';
import type { ReactNode } from 'react';

import { withMix, withoutLine, withProduct } from '../../application/form/changeForm';
import { mixName } from '../../application/form/memory';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipStrip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { useFilledForm } from './filledForm';
import { useForm } from './FormProvider';
import { ValueField } from './ValueField';

/** Products and mixes used before. One tap brings back everything about them. */
export function UsedBefore(): ReactNode {
  const { t } = useWording();
  const { form, change } = useForm();
  const { type, memory, content } = useFilledForm();
  if (memory.mixes.length === 0) return null;
  return (
    <Section title={t('mix.usedBefore')}>
      <ChipStrip>
        {memory.mixes.map((mix) => (
          <Chip
            key={mixName(mix)}
            icon="history"
            label={mixName(mix)}
            selected={mixName(mix) === mixName(content.values)}
            onPress={() => change(withMix(form, type, mix))}
          />
        ))}
      </ChipStrip>
    </Section>
  );
}

export function ProductLines(): ReactNode {
  const { t } = useWording();
  const { form, change } = useForm();
  const { type } = useFilledForm();
  if (!type.fields.some((field) => field.repeats)) return null;
  return (
    <Column gap="s">
      {LINE_NUMBERS.slice(0, form.lineCount).map((line) => (
        <ProductLine key={line} line={line} />
      ))}
      {form.lineCount < LIMITS.productLines ? (
        <Button
          kind="secondary"
          icon="plus"
          label={t('mix.add')}
          onPress={() => change({ lineCount: form.lineCount + 1 })}
        />
      ) : (
        <Text ink="muted">{t('mix.full', { limit: LIMITS.productLines })}</Text>
      )}
    </Column>
  );
}

function ProductLine({ line }: Readonly<{ line: number }>): ReactNode {
  const { t } = useWording();
  const { form, change } = useForm();
  const { type, memory, content } = useFilledForm();
  const isMix = form.lineCount > 1;
  const isEmpty = !(keyOnLine(FIELD.product, line) in content.values);
  const unused = memory.products.filter(
    (product) => !productNames(content.values).includes(mixName(product))
  );

  return (
    <Card>
      {isMix && (
        <Row>
          <Column grow>
            <Text variant="heading">{t('mix.line', { line })}</Text>
          </Column>
          <IconButton
            icon="delete-outline"
            ink="danger"
            label={t('mix.remove', { line })}
            onPress={() => change(withoutLine(form, type, line))}
          />
        </Row>
      )}
      {isMix && isEmpty && unused.length > 0 && (
        <Row wrap>
          {unused.map((product) => (
            <Chip
              key={mixName(product)}
              icon="history"
              label={mixName(product)}
              onPress={() => change(withProduct(form, type, line, product))}
            />
          ))}
        </Row>
      )}
      {type.fields.map(
        (field) => field.repeats && <ValueField key={field.key} field={field} line={line} />
      )}
    </Card>
  );
}
