import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { SearchField } from '../../components/TextField';
import { useWording } from '../../i18n/wording';
import { CONCERN_SIGNS } from '../../theme/symbols';
import { SPACE } from '../../theme/theme';
import type { TabScreenProps } from '../routes';
import { ActionList } from '../shared/ActionList';
import { NewActionButton } from '../shared/NewActionButton';
import { TabScreen } from '../shared/TabScreen';
import { UnfinishedFormNotice } from '../shared/UnfinishedFormNotice';
import { ExportSheet } from './ExportSheet';
import { FilterSheet } from './FilterSheet';
import { type Facet, FACETS, type ListFilters, useListFilters } from './useListFilters';

export function ActionListScreen({ navigation, route }: TabScreenProps<'Actions'>): ReactNode {
  const { t } = useWording();
  const filters = useListFilters(route.params?.element);
  const { choices, choose, facets, descriptions } = filters;
  const [sheet, setSheet] = useState<Exclude<Facet, 'land'> | 'export' | null>(null);
  const isFiltered = descriptions.length > 0;

  function clearFilters(): void {
    filters.reset();
    navigation.setParams({ element: undefined });
  }

  const empty = isFiltered ? (
    <EmptyState icon="filter-remove-outline" title={t('list.noMatch')}>
      <Button kind="secondary" label={t('list.showAll')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState icon="sprout-outline" title={t('list.empty')} />
  );

  return (
    <TabScreen
      title={t('tabs.Actions')}
      tools={
        <IconButton
          icon="export-variant"
          label={t('export.title')}
          onPress={() => setSheet('export')}
        />
      }
    >
      <Column gap="s" style={styles.controls}>
        <SearchField
          label={t('list.search')}
          value={choices.search ?? ''}
          onChange={(search) => choose({ search })}
        />
        <ChipStrip>
          {FACETS.map((facet) => (
            <Chip
              key={facet}
              label={facets[facet] ?? t(`list.facet.${facet}`)}
              selected={facets[facet] !== undefined}
              onPress={() =>
                facet === 'land' ? navigation.navigate('LandFilter') : setSheet(facet)
              }
            />
          ))}
          {isFiltered && (
            <Chip icon="close" label={t('list.clearFilters')} onPress={clearFilters} />
          )}
        </ChipStrip>
      </Column>
      <ActionList filter={filters.filter} header={<NeedsAttention {...filters} />} empty={empty} />
      <NewActionButton />
      {sheet === 'export' && <ExportSheet {...filters} onClose={() => setSheet(null)} />}
      {sheet !== null && sheet !== 'export' && (
        <FilterSheet {...filters} facet={sheet} onClose={() => setSheet(null)} />
      )}
    </TabScreen>
  );
}

function NeedsAttention({ concerns, choices, choose }: ListFilters): ReactNode {
  const { t } = useWording();
  return (
    <Column gap="s" style={styles.attention}>
      <UnfinishedFormNotice />
      {concerns.length > 0 && (
        <ChipStrip>
          {concerns.map(({ concern, count }) => (
            <Chip
              key={concern}
              {...CONCERN_SIGNS[concern]}
              role="checkbox"
              label={t(`attention.${concern}`, { count })}
              selected={concern === choices.concern}
              onPress={() => choose({ concern: concern === choices.concern ? undefined : concern })}
            />
          ))}
        </ChipStrip>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.xs },
  attention: { paddingBottom: SPACE.s },
});
