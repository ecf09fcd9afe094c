import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useStartingForm } from '../../hooks/useStartingForm';
import type { FormRoutes, HoldingScreenProps } from '../routes';
import { MissingAction } from '../shared/MissingAction';
import { FieldsScreen } from './FieldsScreen';
import { FormProvider } from './FormProvider';
import { LandScreen } from './LandScreen';
import { LandMapScreen, PinMapScreen } from './MapScreens';

const Stack = createNativeStackNavigator<FormRoutes>();

/** New and edited actions. Its pickers are screens of its own, which share the form's state. */
export function ActionFormScreen({
  navigation,
  route,
}: HoldingScreenProps<'ActionForm'>): ReactNode {
  const { start, showProblems = false } = route.params;
  const opened = useStartingForm(start);

  if (!opened) return <MissingAction isGone={opened === null} />;
  return (
    <FormProvider opened={opened} showProblems={showProblems}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Fields" component={FieldsScreen} />
        <Stack.Screen name="Land" component={LandScreen} />
        <Stack.Screen name="LandMap" component={LandMapScreen} />
        <Stack.Screen name="PinMap" component={PinMapScreen} />
      </Stack.Navigator>
    </FormProvider>
  );
}
