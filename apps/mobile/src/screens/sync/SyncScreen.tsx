import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useToast } from '../../components/Toast';
import { useHoldings } from '../../hooks/holdings';
import { useLastSync, useUnsentActions } from '../../hooks/sync';
import { useCommand } from '../../hooks/useCommand';
import { useUser } from '../../hooks/UserProvider';
import { formatInstant } from '../../i18n/dates';
import { describeProgress, describeReport } from '../../i18n/sync';
import { useWording } from '../../i18n/wording';
import { SPACE } from '../../theme/theme';
import { SyncNotice } from '../shared/SyncNotice';
import { TabScreen } from '../shared/TabScreen';
import { UnsentRow } from './UnsentRow';

export function SyncScreen(): ReactNode {
  const wording = useWording();
  const { t, language } = wording;
  const toast = useToast();
  const { engine } = useUser().workspace;
  const lastSync = useLastSync();
  const unsent = useUnsentActions();
  const holdings = useHoldings();

  const syncNow = useCommand(async () => {
    const stopReporting = engine.status.subscribe(({ progress }) => {
      if (progress) toast(describeProgress(wording, progress));
    });
    const report = await engine.syncNow();
    stopReporting();
    toast(describeReport(wording, report));
  });

  const header = (
    <Column gap="m" style={styles.header}>
      <SyncNotice />
      <Card>
        <ListRow
          icon="history"
          title={t('sync.last')}
          detail={lastSync ? formatInstant(language, lastSync) : t('sync.never')}
        />
      </Card>
      {unsent?.length ? <Section title={t('sync.unsent', { count: unsent.length })} /> : null}
    </Column>
  );

  return (
    <TabScreen title={t('sync.title')}>
      <CardList
        data={unsent}
        keyExtractor={({ localId }) => localId}
        renderItem={({ item }) => (
          <UnsentRow action={item} holding={holdings?.find(({ id }) => id === item.holdingId)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          unsent && <EmptyState icon="cloud-check-outline" title={t('sync.nothingUnsent')} />
        }
      />
      <ScreenFooter overTabs>
        <Button icon="sync" label={t('sync.now')} busy={syncNow.isBusy} onPress={syncNow.run} />
      </ScreenFooter>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.s } });
