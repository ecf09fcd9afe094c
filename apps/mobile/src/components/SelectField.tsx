import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import SelectDropdown from 'react-native-select-dropdown';

import { useWording } from '../i18n/wording';
import { RADIUS, SPACE, TARGET, themedStyles } from '../theme/theme';
import { FieldFrame, type FieldProps, useBoxStyle } from './FieldFrame';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

type Option = Readonly<{ value: string; label: string }>;

type Props = FieldProps &
  Readonly<{ options: readonly Option[]; value: string; onChange: (value: string) => void }>;

export function SelectField({ options, value, onChange, ...frame }: Props): ReactNode {
  const styles = useStyles();
  const boxStyle = useBoxStyle(frame);
  const { t } = useWording();
  // The library keeps a selection of its own, which goes stale when the form sets the value.
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? t('common.choose');
  const canClear = chosen && !frame.required;

  return (
    <FieldFrame {...frame}>
      <SelectDropdown
        data={canClear ? [{ value: '', label: t('common.leaveEmpty') }, ...options] : [...options]}
        onSelect={(option: Option) => onChange(option.value)}
        onFocus={() => Keyboard.dismiss()}
        statusBarTranslucent
        disableAutoScroll
        dropdownStyle={styles.menu}
        // The library moves these props onto a TouchableOpacity, which ignores `role`.
        renderButton={() => (
          <View accessibilityRole="button" aria-label={`${frame.label}: ${shown}`} style={boxStyle}>
            <Column grow>
              <Text ink={chosen ? 'ink' : 'muted'}>{shown}</Text>
            </Column>
            <Icon name="chevron-down" ink="muted" />
          </View>
        )}
        renderItem={(option: Option) => (
          <View
            accessibilityRole="radio"
            aria-checked={option.value === value}
            style={styles.option}
          >
            <Column grow>
              <Text ink={option.value === '' ? 'muted' : 'ink'}>{option.label}</Text>
            </Column>
            {option.value === value && <Icon name="check" ink="accent" />}
          </View>
        )}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  menu: { borderRadius: RADIUS.field, backgroundColor: palette.card },
  option: {
    minHeight: TARGET + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
}));
