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
import { useWording } from '../../i18n/wording';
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
          <Row style={styles.row}>
            <Column grow>
              <Text variant="tag" ink="muted">
                {formatDay(wording.language, action.date)}
              </Text>
              <Text variant="strong">{typeName(wording, type)}</Text>
            </Column>
            <View role="img" aria-label={wording.t(`syncState.${action.syncState}`)}>
              <Icon name={sync.icon} ink={sync.tone} />
            </View>
          </Row>
          <Text numberOfLines={2}>{place}</Text>
          {children}
          <ActionTags action={action} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
