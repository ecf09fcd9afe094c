import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export type FieldProps = Readonly<{
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}>;

/** A field's label above it, and its error or hint below. */
export function FieldFrame(props: FieldProps & Readonly<{ children: ReactNode }>): ReactNode {
  const { label, required, hint, error, children } = props;
  return (
    <Column gap="xs">
      <Text variant="strong">
        {label}
        {required && <Text ink="danger"> *</Text>}
      </Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

export function FieldMessage({ hint, error }: Pick<FieldProps, 'hint' | 'error'>): ReactNode {
  if (error) {
    return (
      <Row gap="xs" role="alert">
        <Icon name="alert-circle" ink="danger" size={20} />
        <Text variant="strong" ink="danger">
          {error}
        </Text>
      </Row>
    );
  }
  return hint ? (
    <Text variant="small" ink="muted">
      {hint}
    </Text>
  ) : null;
}

/** The outlined box that every kind of input sits in. */
export function useBoxStyle(
  state: Readonly<{ error?: string; isFocused?: boolean }>
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, state.isFocused && styles.focused, state.error !== undefined && styles.wrong];
}

const useStyles = themedStyles((palette) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  wrong: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
}));
