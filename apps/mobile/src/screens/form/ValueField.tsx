import { FIELD, type FieldDef, formatNumber, isDay, keyOnLine, labelIn } from '@xeira/domain';
import { memo, type ReactNode, useCallback } from 'react';
import type { KeyboardTypeOptions } from 'react-native';

import { withEntry } from '../../application/form/changeForm';
import { CheckField } from '../../components/CheckField';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import type { FieldProps } from '../../components/FieldFrame';
import { Row } from '../../components/Layout';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import type { Entries } from '../../db/types';
import { slotLabel } from '../../i18n/actions';
import { describeFault } from '../../i18n/faults';
import { useWording } from '../../i18n/wording';
import { useFilledForm } from './filledForm';
import { useForm } from './FormProvider';
import { Flaggable } from './FormScroll';
import { TotalNeeded } from './TotalNeeded';

type Entry = Entries[string];

/** One field of the type's schema, whatever its kind. */
export function ValueField({
  field,
  line = 1,
}: Readonly<{ field: FieldDef; line?: number }>): ReactNode {
  const wording = useWording();
  const { change } = useForm();
  const { type, entries, content, flagged } = useFilledForm();
  const key = keyOnLine(field.key, line);
  const fault = flagged[`values.${key}`];
  const enter = useCallback(
    (entry: Entry) => change((form) => withEntry(form, type, key, entry)),
    [change, key, type]
  );

  return (
    <Flaggable isFlagged={fault !== undefined}>
      <Input
        field={field}
        entry={entries[key]}
        onChange={enter}
        label={slotLabel(wording, { field, line })}
        required={field.required}
        hint={field.expected && !(key in content.values) ? wording.t('form.expected') : undefined}
        error={fault && describeFault(wording, fault)}
      />
      {field.key === FIELD.doseUnit && <TotalNeeded values={content.values} line={line} />}
      {fault?.code === 'ambiguous' && (
        <Row wrap>
          {[fault.asDecimal, fault.asThousands].map((meant) => (
            <Chip
              key={meant}
              label={formatNumber(meant)}
              onPress={() => enter(formatNumber(meant))}
            />
          ))}
        </Row>
      )}
    </Flaggable>
  );
}

type InputProps = FieldProps &
  Readonly<{ field: FieldDef; entry?: Entry; onChange: (entry: Entry) => void }>;

/** Memoised, since every key that is typed anywhere in the form renders each field's wrapper. */
const Input = memo(function Input({ field, entry, onChange, ...frame }: InputProps): ReactNode {
  const { language } = useWording();
  const text = typeof entry === 'string' ? entry : '';
  switch (field.kind) {
    case 'bool':
      return <CheckField {...frame} value={entry === true} onChange={onChange} />;
    case 'date':
      return (
        <DateField
          {...frame}
          value={isDay(text) ? text : null}
          onChange={onChange}
          onClear={() => onChange('')}
        />
      );
    case 'select': {
      const options = (field.options ?? []).map((option) => ({
        value: option.value,
        label: labelIn(language, option),
      }));
      return <SelectField {...frame} options={options} value={text} onChange={onChange} />;
    }
    case 'number':
    case 'text':
      return (
        <TextField
          {...frame}
          unit={field.unit}
          value={text}
          onChangeText={onChange}
          keyboardType={keyboardFor(field)}
          placeholder={field.key === FIELD.startTime ? 'HH:MM' : undefined}
          autoCorrect={false}
          enterKeyHint="done"
        />
      );
  }
});

function keyboardFor({ key, kind, min, exclusiveMin, whole }: FieldDef): KeyboardTypeOptions {
  // The number pads have neither a minus sign nor a colon.
  const mayBeNegative = kind === 'number' && (min ?? exclusiveMin ?? -1) < 0;
  if (mayBeNegative || key === FIELD.startTime) return 'numbers-and-punctuation';
  if (kind !== 'number') return 'default';
  return whole ? 'number-pad' : 'decimal-pad';
}
