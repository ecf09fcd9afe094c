import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useWording } from '../i18n/wording';
import { TYPE } from '../theme/fonts';
import { SPACE, themedStyles, usePalette } from '../theme/theme';
import { FieldFrame, type FieldProps, useBoxStyle } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = FieldProps & TextInputProps & Readonly<{ unit?: string }>;

export function TextField({ label, required, hint, error, unit, ...input }: Props): ReactNode {
  return (
    <FieldFrame label={label} required={required} hint={hint} error={error}>
      <InputBox
        {...input}
        aria-label={label}
        error={error}
        after={unit ? <Text ink="muted">{unit}</Text> : null}
      />
    </FieldFrame>
  );
}

type SearchProps = Readonly<{ label: string; value: string; onChange: (text: string) => void }>;

export function SearchField({ label, value, onChange }: SearchProps): ReactNode {
  const { t } = useWording();
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      before={<Icon name="magnify" ink="muted" />}
      after={
        value !== '' && (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}

type BoxProps = TextInputProps & Readonly<{ error?: string; before?: ReactNode; after: ReactNode }>;

function InputBox({ error, before, after, ...input }: BoxProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={useBoxStyle({ error, isFocused })}>
      {before}
      <TextInput
        {...input}
        style={[styles.input, input.multiline && styles.tall]}
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.scheme}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
      />
      {after}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: TYPE.body.fontFamily,
    fontSize: 17,
    color: palette.ink,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 104, paddingVertical: SPACE.m, textAlignVertical: 'top' },
}));
