import { LIMITS } from '@xeira/domain';
import { type ReactNode, useState } from 'react';

import { findGroup, saveGroup } from '../../application/labelLand';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { NameSheet } from '../../components/NameSheet';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useHolding } from '../../hooks/HoldingProvider';
import { useCommand } from '../../hooks/useCommand';
import { useUser } from '../../hooks/UserProvider';
import { useWording } from '../../i18n/wording';
import { type FormScreenProps, useFormNavigation } from '../routes';
import { ElementRow } from '../shared/ElementRow';
import { LandBrowser } from '../shared/LandBrowser';
import { Groups } from './Groups';
import { useLandChoice } from './useLandChoice';

export function LandScreen({ navigation }: FormScreenProps<'Land'>): ReactNode {
  const { t } = useWording();
  const { includes, toggle } = useLandChoice();
  return (
    <Screen
      title={t('land.choose')}
      onBack={() => navigation.goBack()}
      tools={
        <IconButton
          icon="map-outline"
          label={t('land.pickOnMap')}
          onPress={() => navigation.navigate('LandMap')}
        />
      }
    >
      <LandBrowser
        renderHeader={(matches) => <Groups matches={matches} />}
        renderElement={(element) => (
          <ElementRow
            element={element}
            checked={includes([element])}
            onPress={() => toggle([element])}
          />
        )}
      />
      <LandFooter />
    </Screen>
  );
}

export function LandFooter(): ReactNode {
  const { t } = useWording();
  const navigation = useFormNavigation();
  const { workspace } = useUser();
  const { holding, groups } = useHolding();
  const { refs, tally, replace } = useLandChoice();
  const [isNaming, setNaming] = useState(false);
  const save = useCommand((name: string) => saveGroup(workspace, holding.id, refs, name));
  const canGroup = refs.length > 1 && refs.length <= LIMITS.elementsPerAction;

  return (
    <ScreenFooter>
      <Row>
        <Column grow>
          <Text variant="strong" aria-live="polite">
            {tally}
          </Text>
        </Column>
        <IconButton
          icon="close"
          label={t('land.clear')}
          disabled={refs.length === 0}
          onPress={() => replace([])}
        />
      </Row>
      <Row wrap>
        {canGroup && (
          <Button grow kind="secondary" label={t('groups.save')} onPress={() => setNaming(true)} />
        )}
        <Button grow label={t('common.done')} onPress={() => navigation.popTo('Fields')} />
      </Row>
      {isNaming && (
        <NameSheet
          title={t('groups.save')}
          hintFor={(name) => (findGroup(groups, name) ? t('groups.replaces') : tally)}
          onSave={save.run}
          onClose={() => setNaming(false)}
        />
      )}
    </ScreenFooter>
  );
}
