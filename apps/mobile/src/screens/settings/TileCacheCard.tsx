import { formatNumber } from '@xeira/domain';
import { identity } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmedButton } from '../../components/ConfirmedButton';
import { Fact } from '../../components/Fact';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { OpenHolding } from '../../hooks/HoldingProvider';
import { useCommand } from '../../hooks/useCommand';
import { useObservable } from '../../hooks/useObservable';
import { useUser } from '../../hooks/UserProvider';
import { useWording } from '../../i18n/wording';
import { useServices } from '../../services/services';
import { TILE_BUDGET_BYTES } from '../../tiles/cache';

const toMegabytes = (bytes: number): string => formatNumber(Math.ceil(bytes / 100_000) / 10);

export function TileCacheCard({ open }: Readonly<{ open?: OpenHolding }>): ReactNode {
  const { t } = useWording();
  const { tileUrl } = useServices();
  const { tiles } = useUser();
  const { bytes, progress, obstacle } = useObservable(tiles.status, identity);
  const clear = useCommand(() => tiles.clear('everyone'));
  const fill = useCommand(({ holding, land }: OpenHolding) => tiles.fill(holding.id, land));
  const isIncomplete = tileUrl !== null && !progress && (bytes === 0 || obstacle !== null);

  return (
    <Card>
      <Fact
        label={t('tiles.space')}
        value={t('tiles.size', {
          used: toMegabytes(bytes),
          budget: toMegabytes(TILE_BUDGET_BYTES),
        })}
      />
      {tileUrl === null && <Text ink="muted">{t('tiles.noSource')}</Text>}
      {progress && <ProgressBar {...progress} label={t('tiles.progress', progress)} />}
      {obstacle && <Text ink="warning">{t(`tiles.obstacle.${obstacle}`)}</Text>}
      {open && isIncomplete && (
        <Button
          kind="secondary"
          icon="download"
          label={t('tiles.download')}
          onPress={() => fill.run(open)}
        />
      )}
      {bytes > 0 && (
        <ConfirmedButton
          kind="secondary"
          icon="delete-outline"
          label={t('tiles.clear')}
          question={t('tiles.clearQuestion')}
          explanation={t('tiles.clearExplanation')}
          onPress={clear.run}
        />
      )}
    </Card>
  );
}
