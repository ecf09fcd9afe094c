import { ACTION_STATUSES, plusDays } from '@xeira/domain';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { DateField } from '../../components/DateField';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { useHolding } from '../../hooks/HoldingProvider';
import { useToday } from '../../hooks/useToday';
import { typeName } from '../../i18n/actions';
import { useWording } from '../../i18n/wording';
import { STATUS_SIGNS, typeIcon } from '../../theme/symbols';
import type { Choices, Facet, ListFilters } from './useListFilters';

type Props = Pick<ListFilters, 'choices' | 'choose'> & Readonly<{ onClose: () => void }>;

export function FilterSheet({
  facet,
  ...props
}: Props & Readonly<{ facet: Exclude<Facet, 'land'> }>): ReactNode {
  const { choices, choose, onClose } = props;
  const wording = useWording();
  const { t } = wording;
  const { types } = useHolding();
  const title = t(`list.facet.${facet}`);
  const any = { value: undefined, label: t('list.any') };

  function settle(change: Choices): void {
    choose(change);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {facet === 'status' && (
        <Choice
          label={title}
          options={[
            any,
            ...ACTION_STATUSES.map((value) => ({
              value,
              label: t(`status.${value}`),
              icon: STATUS_SIGNS[value].icon,
            })),
          ]}
          value={choices.status}
          onChange={(status) => settle({ status })}
        />
      )}
      {facet === 'type' && (
        <Choice
          label={title}
          options={[
            any,
            ...types.map((type) => ({
              value: type.code,
              label: typeName(wording, type),
              icon: typeIcon(type.code),
            })),
          ]}
          value={choices.typeCode}
          onChange={(typeCode) => settle({ typeCode })}
        />
      )}
      {facet === 'dates' && <DateRange {...props} settle={settle} />}
    </Sheet>
  );
}

function DateRange({
  choices,
  choose,
  settle,
  onClose,
}: Props & Readonly<{ settle: Props['choose'] }>): ReactNode {
  const { t } = useWording();
  const { from, to } = choices;
  const today = useToday();
  const year = Number(today.slice(0, 4));
  const periods = [
    { label: t('list.any'), from: undefined, to: undefined },
    { label: t('list.lastMonth'), from: plusDays(today, -30), to: today },
    { label: String(year), from: `${year}-01-01`, to: `${year}-12-31` },
    { label: String(year - 1), from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  ];
  return (
    <>
      <Row wrap>
        {periods.map(({ label, ...period }) => (
          <Chip key={label} label={label} onPress={() => settle(period)} />
        ))}
      </Row>
      {(['from', 'to'] as const).map((end) => (
        <DateField
          key={end}
          label={t(`list.${end}`)}
          value={choices[end] ?? null}
          error={end === 'to' && from && to && to < from ? t('list.reversedDates') : undefined}
          onChange={(day) => choose({ [end]: day })}
          onClear={() => choose({ [end]: undefined })}
        />
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}
