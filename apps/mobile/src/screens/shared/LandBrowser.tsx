import {
  cropName,
  type ElementKind,
  foldText,
  hasEveryWord,
  type LandElement,
  searchWords,
} from '@xeira/domain';
import { once, uniq } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/CardList';
import { Chip, ChipStrip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { SearchField } from '../../components/TextField';
import { useHolding } from '../../hooks/HoldingProvider';
import { elementTitle, officialReference } from '../../i18n/land';
import { useWording } from '../../i18n/wording';
import { ELEMENT_ICONS } from '../../theme/symbols';
import { SPACE } from '../../theme/theme';

type Props = Readonly<{
  renderElement: (element: LandElement) => ReactElement;
  /** Given the search, so that what it shows can follow it. */
  renderHeader?: (matches: (text: string) => boolean) => ReactElement;
}>;

/** The holding's elements, one kind at a time. A search looks through all four kinds. */
export function LandBrowser({ renderElement, renderHeader }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const open = useHolding();
  const elements = open.land.present;
  const kinds = useMemo(() => uniq(elements.map((element) => element.kind)), [elements]);
  const [kind, setKind] = useState(kinds[0]);
  const [query, setQuery] = useState('');

  const searchTexts = useMemo(() => {
    const textOf = (element: LandElement): string =>
      [
        elementTitle(wording, open, element),
        officialReference(element),
        ...open.land.cropsOn([element]).map(cropName),
      ].join(' ');
    return once(() => open.land.present.map(textOf).map(foldText));
  }, [open, wording]);

  const words = searchWords(query);
  const hasWords = (folded = ''): boolean => hasEveryWord(folded, words);
  const shown = elements.filter((element, index) =>
    words.length > 0 ? hasWords(searchTexts()[index]) : element.kind === kind
  );

  function showKind(chosen: ElementKind): void {
    setKind(chosen);
    setQuery('');
  }

  return (
    <>
      <Column gap="s" style={styles.controls}>
        <SearchField label={t('land.search')} value={query} onChange={setQuery} />
        <ChipStrip>
          {kinds.map((each) => (
            <Chip
              key={each}
              icon={ELEMENT_ICONS[each]}
              label={t(`layer.${each}`)}
              selected={words.length === 0 && each === kind}
              onPress={() => showKind(each)}
            />
          ))}
        </ChipStrip>
      </Column>
      <CardList
        selection={`${kind} ${query}`}
        data={shown}
        renderItem={({ item }) => renderElement(item)}
        ListHeaderComponent={renderHeader?.((text) => hasWords(foldText(text)))}
        ListEmptyComponent={<EmptyState icon="map-search-outline" title={t('land.noMatch')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
});
