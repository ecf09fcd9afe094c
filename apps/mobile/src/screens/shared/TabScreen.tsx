import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHolding } from '../../hooks/HoldingProvider';
import { useHoldings } from '../../hooks/holdings';
import { useIsSyncing, useSyncOutcome } from '../../hooks/sync';
import { useWording } from '../../i18n/wording';
import type { SyncOutcome } from '../../sync/run';
import { type Sign, SYNC_SIGNS } from '../../theme/symbols';
import { RADIUS, SPACE, usePalette } from '../../theme/theme';
import { useHoldingNavigation } from '../routes';

type Props = Readonly<{ title: string; tools?: ReactNode; children: ReactNode }>;

/** A tab's frame: its title, the holding that it shows, and the sync badge. */
export function TabScreen({ title, tools, children }: Props): ReactNode {
  const { holding } = useHolding();
  return (
    <Screen
      title={title}
      subtitle={holding.name}
      tools={
        <>
          {tools}
          <SyncBadge />
        </>
      }
    >
      {children}
    </Screen>
  );
}

function SyncBadge(): ReactNode {
  const { t } = useWording();
  const navigation = useHoldingNavigation();
  const palette = usePalette();
  const isSyncing = useIsSyncing();
  const outcome = useSyncOutcome();
  const holdings = useHoldings();
  if (!holdings) return null;

  const count = sumBy(holdings, ({ unsentCount }) => unsentCount);
  const { icon, tone } = signOf(outcome, count);
  return (
    <Touchable
      aria-label={t('sync.unsent', { count })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Sync' })}
      style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <Icon name={isSyncing ? 'cloud-sync-outline' : icon} ink={tone} />
      <Text variant="strong" ink={tone} maxFontSizeMultiplier={1.4}>
        {count}
      </Text>
    </Touchable>
  );
}

function signOf(outcome: SyncOutcome | null, unsent: number): Sign {
  const sign = SYNC_SIGNS[unsent > 0 ? 'queued' : 'synced'];
  if (outcome === 'offline')
    return { icon: 'cloud-off-outline', tone: unsent > 0 ? sign.tone : 'info' };
  return outcome === null || outcome === 'done' ? sign : SYNC_SIGNS.error;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: SPACE.s,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});
