import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ElementRef } from '@xeira/domain';

import type { FormStart } from '../application/form/openForm';
import type { ActionFilter } from '../db/types';

export type TabRoutes = {
  Map: { show?: readonly ElementRef[] } | undefined;
  Actions: { element?: ElementRef } | undefined;
  Sync: undefined;
  Settings: undefined;
};

export type HoldingRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** Everything under one tap, of which the first is shown. */
  ElementDetail: { refs: readonly [ElementRef, ...ElementRef[]] };
  ActionDetail: { localId: string };
  ActionForm: { start: FormStart; showProblems?: boolean };
  ActionsAtPin: Required<Pick<ActionFilter, 'drawnAt'>>;
  LandFilter: undefined;
};

export type PickerRoutes = { Holdings: undefined; Settings: undefined };

export type FormRoutes = {
  Fields: undefined;
  Land: undefined;
  LandMap: undefined;
  PinMap: undefined;
};

export type HoldingScreenProps<Name extends keyof HoldingRoutes> = NativeStackScreenProps<
  HoldingRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  HoldingScreenProps<'Tabs'>
>;

export type PickerScreenProps<Name extends keyof PickerRoutes> = NativeStackScreenProps<
  PickerRoutes,
  Name
>;

export type FormScreenProps<Name extends keyof FormRoutes> = NativeStackScreenProps<
  FormRoutes,
  Name
>;

export const useHoldingNavigation = useNavigation<NativeStackNavigationProp<HoldingRoutes>>;

export const useFormNavigation = useNavigation<NativeStackNavigationProp<FormRoutes>>;
