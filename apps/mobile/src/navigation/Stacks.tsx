import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';

import { useCatchUp } from '../hooks/useStored';
import { ActionDetailScreen } from '../screens/detail/ActionDetailScreen';
import { ElementDetailScreen } from '../screens/element/ElementDetailScreen';
import { ActionFormScreen } from '../screens/form/ActionFormScreen';
import { HoldingPickerScreen } from '../screens/holdings/HoldingPickerScreen';
import { LandFilterScreen } from '../screens/list/LandFilterScreen';
import { ActionsAtPinScreen } from '../screens/map/ActionsAtPinScreen';
import type { HoldingRoutes, PickerRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { usePalette } from '../theme/theme';
import { Tabs } from './Tabs';

const Picker = createNativeStackNavigator<PickerRoutes>();
const Holding = createNativeStackNavigator<HoldingRoutes>();

const OWN_HEADERS = { headerShown: false };

export function PickerStack(): ReactNode {
  return (
    <Container>
      <Picker.Navigator screenOptions={OWN_HEADERS}>
        <Picker.Screen name="Holdings" component={HoldingPickerScreen} />
        <Picker.Screen name="Settings" component={SettingsScreen} />
      </Picker.Navigator>
    </Container>
  );
}

export function HoldingStack({ openAction }: Readonly<{ openAction?: string }>): ReactNode {
  const detail = openAction ? [{ name: 'ActionDetail', params: { localId: openAction } }] : [];
  return (
    <Container initialState={{ routes: [{ name: 'Tabs' }, ...detail] }}>
      <Holding.Navigator screenOptions={OWN_HEADERS}>
        <Holding.Screen name="Tabs" component={Tabs} />
        <Holding.Screen name="ElementDetail" component={ElementDetailScreen} />
        <Holding.Screen name="ActionDetail" component={ActionDetailScreen} />
        <Holding.Screen name="ActionForm" component={ActionFormScreen} />
        <Holding.Screen name="ActionsAtPin" component={ActionsAtPinScreen} />
        <Holding.Screen name="LandFilter" component={LandFilterScreen} />
      </Holding.Navigator>
    </Container>
  );
}

function Container(
  props: Readonly<{ initialState?: InitialState; children: ReactNode }>
): ReactNode {
  const { scheme, ground, accent, ink, divider } = usePalette();
  const catchUp = useCatchUp();
  const theme = useMemo(() => {
    const colors = {
      background: ground,
      card: ground,
      primary: accent,
      text: ink,
      border: divider,
    };
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, ...colors },
    };
  }, [accent, divider, ground, ink, scheme]);
  return (
    <NavigationContainer
      {...props}
      theme={theme}
      onStateChange={catchUp}
      documentTitle={{ enabled: false }}
    />
  );
}
