import type { Action } from '@xeira/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { typeOf } from '../../application/loadReference';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useHolding } from '../../hooks/HoldingProvider';
import { typeName } from '../../i18n/actions';
import { formatDay } from '../../i18n/dates';
import { joinParts, useWording } from '../../i18n/wording';
import { SYNC_SIGNS, typeIcon } from '../../theme/symbols';
import { ActionTags } from './ActionTags';

type Props = Readonly<{
  action: Action;
  place: string;
  /** A line more about it, such as its products or its error. */
  children?: ReactNode;
  onPress?: () => void;
}>;

export function ActionRow({ action, place, children, onPress }: Props): ReactNode {
  const wording = useWording();
  const type = typeOf(useHolding(), action.typeCode);
  const sync = SYNC_SIGNS[action.syncState];
  return (
    <Card onPress={onPress} testID="action-row">
      <Row gap="m" style={styles.row}>
        <IconDisc icon={typeIcon(action.typeCode)} />
        <Column grow gap="xs">
          <Text variant="strong">{typeName(wording, type)}</Text>
          <Text ink="muted" numberOfLines={2}>
            {joinParts(formatDay(wording.language, action.date), place)}
          </Text>
          {children}
          <ActionTags action={action} />
        </Column>
        <View role="img" aria-label={wording.t(`syncState.${action.syncState}`)}>
          <Icon name={sync.icon} ink={sync.tone} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
