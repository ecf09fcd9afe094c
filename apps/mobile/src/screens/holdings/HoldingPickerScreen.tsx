import { foldText, hasEveryWord, searchWords } from '@xeira/domain';
import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, ScreenFooter } from '../../components/Screen';
import { SearchField } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import type { StoredHolding } from '../../db/types';
import { useSwitchHolding } from '../../hooks/HoldingProvider';
import { useHoldingDownload, useHoldings } from '../../hooks/holdings';
import { useSyncOutcome } from '../../hooks/sync';
import { useUser } from '../../hooks/UserProvider';
import { useWording } from '../../i18n/wording';
import { SPACE } from '../../theme/theme';
import type { PickerScreenProps } from '../routes';
import { SyncNotice } from '../shared/SyncNotice';
import { HoldingCard } from './HoldingCard';
import { NoHoldings } from './NoHoldings';

export function HoldingPickerScreen({ navigation }: PickerScreenProps<'Holdings'>): ReactNode {
  const { t } = useWording();
  const { session } = useUser();
  const isOffline = useSyncOutcome() === 'offline';
  const holdings = useHoldings()?.filter((holding) => !isOffline || holding.lastDownloadedAt);
  return (
    <Screen
      title={t('holdings.title')}
      subtitle={session.displayName}
      tools={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {holdings &&
        (holdings.length > 0 ? (
          <Holdings holdings={holdings} canDownload={!isOffline} />
        ) : (
          <NoHoldings />
        ))}
    </Screen>
  );
}

type Props = Readonly<{ holdings: readonly StoredHolding[]; canDownload: boolean }>;

function Holdings({ holdings, canDownload }: Props): ReactNode {
  const { t } = useWording();
  const toast = useToast();
  const switchHolding = useSwitchHolding();
  const [query, setQuery] = useState('');

  const one = useHoldingDownload(([holding]) => holding && switchHolding({ holding }));
  const all = useHoldingDownload(({ length }) =>
    toast(t('holdings.downloadedAll', { count: length }))
  );
  const progress = one.progress ?? all.progress;

  // What is already on the phone opens at once, and is refreshed behind the map.
  const choose = (holding: StoredHolding): void =>
    holding.lastDownloadedAt ? switchHolding({ holding }) : one.start([holding]);

  const words = searchWords(query);
  const shown = sortBy(holdings, [({ name }) => foldText(name)]).filter(
    ({ name, registryCode, municipality }) =>
      hasEveryWord(foldText(`${name} ${registryCode} ${municipality}`), words)
  );
  const hasSeveral = holdings.length > 1;

  return (
    <>
      <Column gap="s" style={styles.controls}>
        <SyncNotice offlineText={t('holdings.offline')} />
        {hasSeveral && (
          <SearchField label={t('holdings.search')} value={query} onChange={setQuery} />
        )}
      </Column>
      <CardList
        data={shown}
        selection={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HoldingCard holding={item} onPress={() => choose(item)} />}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('holdings.noMatch')} />}
      />
      {(progress !== null || (hasSeveral && canDownload)) && (
        <ScreenFooter>
          {progress ? (
            <ProgressBar
              {...progress}
              label={t('holdings.downloading', { count: progress.total, done: progress.done })}
            />
          ) : (
            <Button
              kind="secondary"
              icon="download-multiple"
              label={t('holdings.downloadAll')}
              onPress={() => all.start(holdings.filter(({ withdrawn }) => !withdrawn))}
            />
          )}
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.xs },
});
