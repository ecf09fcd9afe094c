import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayInGalicia, localDay, localNoon } from '@xeira/domain';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, TouchableOpacity } from 'react-native';

import type { DateInputProps } from '../services/dateInput';

const MONDAY = 1;

/** A dialog on Android, and a calendar that unfolds under the field on iOS. */
export function SystemDateInput(props: DateInputProps): ReactNode {
  const { label, value, onChange, language, appearance, buttons, children } = props;
  const [isUnfolded, setUnfolded] = useState(false);

  const picker = {
    mode: 'date' as const,
    value: localNoon(value ?? dayInGalicia(new Date())),
    onValueChange(_event: unknown, picked: Date) {
      setUnfolded(false);
      onChange(localDay(picked));
    },
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setUnfolded(!isUnfolded);
    DateTimePickerAndroid.open({
      ...picker,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: buttons.confirm },
      negativeButton: { label: buttons.cancel },
    });
  }

  return (
    <>
      <TouchableOpacity accessibilityRole="button" aria-label={label} onPress={open}>
        {children}
      </TouchableOpacity>
      {isUnfolded && (
        <DateTimePicker
          {...picker}
          display="inline"
          locale={`${language}-ES`}
          themeVariant={appearance.scheme}
          accentColor={appearance.accent}
        />
      )}
    </>
  );
}
