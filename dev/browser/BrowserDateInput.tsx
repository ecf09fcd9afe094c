import { isDay } from '@xeira/domain';
import type { DateInputProps } from '@xeira/mobile/src/services/dateInput';
import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

/** The browser's date input, unseen, over the face that the app has drawn. */
export function BrowserDateInput({ label, value, onChange, children }: DateInputProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => isDay(target.value) && onChange(target.value)}
        style={UNSEEN}
      />
    </View>
  );
}

const UNSEEN: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
