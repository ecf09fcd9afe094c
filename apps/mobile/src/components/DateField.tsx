import type { Day } from '@xeira/domain';
import type { ReactNode } from 'react';

import { formatLongDay } from '../i18n/dates';
import { useWording } from '../i18n/wording';
import { useServices } from '../services/services';
import { usePalette } from '../theme/theme';
import { FieldFrame, type FieldProps, useBoxStyle } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = FieldProps &
  Readonly<{
    value: Day | null;
    onChange: (day: Day) => void;
    onClear?: () => void;
    /** A shortcut beside the field. */
    children?: ReactNode;
  }>;

export function DateField({ value, onChange, onClear, children, ...frame }: Props): ReactNode {
  const { DateInput } = useServices();
  const { t, language } = useWording();
  const shown = value ? formatLongDay(language, value) : t('common.chooseDate');
  return (
    <FieldFrame {...frame}>
      <Row gap="xs">
        <Column grow>
          <DateInput
            label={`${frame.label}: ${shown}`}
            value={value}
            onChange={onChange}
            language={language}
            appearance={usePalette()}
            buttons={{ confirm: t('common.accept'), cancel: t('common.cancel') }}
          >
            <Row style={useBoxStyle(frame)}>
              <Icon name="calendar-blank-outline" ink="muted" />
              <Text ink={value ? 'ink' : 'muted'}>{shown}</Text>
            </Row>
          </DateInput>
        </Column>
        {onClear && value !== null && (
          <IconButton
            icon="close"
            label={t('common.clearField', { field: frame.label })}
            onPress={onClear}
          />
        )}
        {children}
      </Row>
    </FieldFrame>
  );
}
