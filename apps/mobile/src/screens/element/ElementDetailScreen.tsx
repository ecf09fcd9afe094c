import { elementKey, type ElementRef, isInHolding } from '@xeira/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { nameElement } from '../../application/labelLand';
import { Button } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { NameSheet } from '../../components/NameSheet';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useGroundKeys, useHarvestInterval } from '../../hooks/actions';
import { useHolding } from '../../hooks/HoldingProvider';
import { useCommand } from '../../hooks/useCommand';
import { useUser } from '../../hooks/UserProvider';
import { useToday } from '../../hooks/useToday';
import { describeInterval } from '../../i18n/actions';
import { elementTitle } from '../../i18n/land';
import { useWording } from '../../i18n/wording';
import { ELEMENT_ICONS } from '../../theme/symbols';
import { SPACE } from '../../theme/theme';
import type { HoldingScreenProps } from '../routes';
import { ActionList } from '../shared/ActionList';
import { ShowOnMapButton } from '../shared/ShowOnMapButton';
import { ElementFacts } from './ElementFacts';

export function ElementDetailScreen({
  navigation,
  route,
}: HoldingScreenProps<'ElementDetail'>): ReactNode {
  const { refs } = route.params;
  const wording = useWording();
  const { t } = wording;
  const open = useHolding();
  const [element, setElement] = useState(refs[0]);
  const chosen = useMemo(() => [element], [element]);
  const elementKeys = useGroundKeys(chosen);
  const isCurrent = isInHolding(open.land, element);

  const header = (
    <Column gap="m" style={styles.header}>
      {refs.length > 1 && (
        <ChipStrip>
          {refs.map((ref) => (
            <Chip
              key={elementKey(ref)}
              icon={ELEMENT_ICONS[ref.kind]}
              label={t(`land.kind.${ref.kind}`)}
              selected={ref === element}
              onPress={() => setElement(ref)}
            />
          ))}
        </ChipStrip>
      )}
      {!isCurrent && <Notice tone="info" icon="archive-outline" text={t('element.retired')} />}
      <SafeToHarvest elementKeys={elementKeys} />
      <ElementFacts element={element} />
      <ShowOnMapButton refs={chosen} />
      <Section title={t('tabs.Actions')} />
    </Column>
  );

  return (
    <Screen
      title={elementTitle(wording, open, element)}
      subtitle={t(`land.kind.${element.kind}`)}
      onBack={() => navigation.goBack()}
      tools={<NameButton element={element} />}
    >
      <ActionList
        filter={{ elementKeys }}
        header={header}
        empty={<Text ink="muted">{t('element.noActions')}</Text>}
      />
      {isCurrent && (
        <ScreenFooter>
          <Button
            icon="plus"
            label={t('element.newActionHere')}
            onPress={() =>
              navigation.navigate('ActionForm', { start: { from: 'nothing', elementRefs: chosen } })
            }
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function SafeToHarvest({ elementKeys }: Readonly<{ elementKeys: readonly string[] }>): ReactNode {
  const wording = useWording();
  const today = useToday();
  const interval = useHarvestInterval(elementKeys, today, today);
  if (!interval) return null;
  const { safeFrom, cause } = describeInterval(wording, interval);
  return <Notice tone="warning" icon="timer-sand" title={safeFrom} text={cause} />;
}

function NameButton({ element }: Readonly<{ element: ElementRef }>): ReactNode {
  const { t } = useWording();
  const { workspace } = useUser();
  const { holding, names } = useHolding();
  const [isNaming, setNaming] = useState(false);
  const rename = useCommand((name: string) => nameElement(workspace, holding.id, element, name));
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('element.giveName')}
        onPress={() => setNaming(true)}
      />
      {isNaming && (
        <NameSheet
          title={t('element.giveName')}
          current={names.get(elementKey(element))}
          hintFor={() => t('element.nameHint')}
          onSave={rename.run}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.s } });
