import { type ElementRef, refOf } from '@xeira/domain';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen, ScreenFooter } from '../../components/Screen';
import { useWording } from '../../i18n/wording';
import type { HoldingScreenProps } from '../routes';
import { ElementRow } from '../shared/ElementRow';
import { LandBrowser } from '../shared/LandBrowser';

export function LandFilterScreen({ navigation }: HoldingScreenProps<'LandFilter'>): ReactNode {
  const { t } = useWording();
  const filterBy = (element?: ElementRef): void =>
    navigation.popTo('Tabs', { screen: 'Actions', params: { element } });
  return (
    <Screen title={t('list.filterByLand')} onBack={() => navigation.goBack()}>
      <LandBrowser
        renderElement={(element) => (
          <ElementRow element={element} onPress={() => filterBy(refOf(element))} />
        )}
      />
      <ScreenFooter>
        <Button kind="secondary" label={t('list.allLand')} onPress={filterBy} />
      </ScreenFooter>
    </Screen>
  );
}
