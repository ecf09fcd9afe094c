import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../i18n/wording';
import type { Sign } from '../theme/symbols';
import { RADIUS, SPACE, usePalette } from '../theme/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';

type Props = Sign &
  Readonly<{ title: string; detail: string; onPress: () => void; onDismiss?: () => void }>;

/** One slim row that leads somewhere, small enough to lie over the map. */
export function Banner({ icon, tone, onDismiss, ...row }: Props): ReactNode {
  const { t } = useWording();
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <Row gap="xs" style={[styles.banner, { backgroundColor }]}>
      <Column grow>
        <ListRow {...row} leading={<Icon name={icon} ink={tone} />} />
      </Column>
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.xs, paddingLeft: SPACE.m, borderRadius: RADIUS.card },
});
