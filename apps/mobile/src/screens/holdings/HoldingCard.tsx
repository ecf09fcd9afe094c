import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Column, Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import type { StoredHolding } from '../../db/types';
import { formatInstant } from '../../i18n/dates';
import { joinParts, useWording } from '../../i18n/wording';
import { CONCERN_SIGNS, SYNC_SIGNS } from '../../theme/symbols';

export function HoldingCard({
  holding,
  onPress,
}: Readonly<{ holding: StoredHolding; onPress: () => void }>): ReactNode {
  const { t, language } = useWording();
  const { name, registryCode, municipality, role, withdrawn } = holding;
  const { lastDownloadedAt, unsentCount, rejectedCount } = holding;
  return (
    <Card onPress={onPress}>
      <Row gap="m">
        <IconDisc icon="barn" />
        <Column grow>
          <Text variant="heading">{name}</Text>
          <Text variant="small" ink="muted">
            {joinParts(municipality, registryCode)}
          </Text>
        </Column>
        <Icon name={lastDownloadedAt ? 'chevron-right' : 'download'} ink="muted" size={28} />
      </Row>
      <Row wrap gap="xs">
        {withdrawn ? (
          <Tag icon="lock-outline" tone="danger" label={t('holdings.withdrawn')} />
        ) : (
          <Tag icon="account-outline" tone="info" label={t(`holdings.role.${role}`)} />
        )}
        {unsentCount > 0 && (
          <Tag {...SYNC_SIGNS.queued} label={t('holdings.unsent', { count: unsentCount })} />
        )}
        {rejectedCount > 0 && (
          <Tag
            {...CONCERN_SIGNS.rejected}
            label={t('attention.rejected', { count: rejectedCount })}
          />
        )}
      </Row>
      <Text variant="small" ink="muted">
        {lastDownloadedAt
          ? t('holdings.downloadedAt', { when: formatInstant(language, lastDownloadedAt) })
          : t('holdings.notDownloaded')}
      </Text>
    </Card>
  );
}
