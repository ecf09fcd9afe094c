import type { ReactNode } from 'react';

import type { IconName } from '../theme/symbols';
import { Chip } from './Chip';
import { Row } from './Layout';

type Props<Value> = Readonly<{
  label: string;
  options: readonly Readonly<{ value: Value; label: string; icon?: IconName }>[];
  value: Value;
  onChange: (value: Value) => void;
}>;

/** Chips of which exactly one is chosen. */
export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
