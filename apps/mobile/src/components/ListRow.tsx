import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../theme/symbols';
import { SPACE } from '../theme/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Readonly<{
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox. */
  checked?: boolean;
}>;

export function ListRow({ title, detail, icon, leading, onPress, checked }: Props): ReactNode {
  const body = (
    <>
      {icon ? <Icon name={icon} ink="accent" /> : leading}
      <Column grow>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.row}>{body}</View>;

  const isCheckbox = checked !== undefined;
  const box = checked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {body}
      <Icon
        name={isCheckbox ? box : 'chevron-right'}
        ink={checked ? 'accent' : 'muted'}
        size={28}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
});
