import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { useWording } from '../i18n/wording';
import { ActionListScreen } from '../screens/list/ActionListScreen';
import { MapScreen } from '../screens/map/MapScreen';
import type { TabRoutes } from '../screens/routes';
import { SettingsTab } from '../screens/settings/SettingsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { TYPE } from '../theme/fonts';
import type { IconName } from '../theme/symbols';
import { RADIUS, themedStyles, usePalette } from '../theme/theme';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Map: 'map-outline',
  Actions: 'notebook-outline',
  Sync: 'sync',
  Settings: 'cog-outline',
};

const BAR_HEIGHT = 66;

export function Tabs(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        // Without a label of ours, iOS would read out the library's English one.
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarIconStyle: styles.iconSlot,
        tabBarIcon: ({ focused }) => (
          <View style={[styles.pill, focused && styles.focused]}>
            <Icon name={ICONS[route.name]} ink={focused ? 'accent' : 'muted'} />
          </View>
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Actions" component={ActionListScreen} />
      <Tab.Screen name="Sync" component={SyncScreen} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}

const useStyles = themedStyles((palette) => ({
  label: TYPE.tab,
  iconSlot: { width: 60, height: 36 },
  pill: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  focused: { backgroundColor: palette.accentTint },
}));
