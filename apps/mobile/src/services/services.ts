import type { ComponentType } from 'react';

import { createRequiredContext } from '../lib/requiredContext';
import type { Account } from './account';
import type { Cloud } from './cloud';
import type { Connectivity } from './connectivity';
import type { DateInputProps } from './dateInput';
import type { Exporter, TileFiles } from './files';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { KeyValueStore, SqlFiles } from './storage';
import type { System } from './system';

/** All that the app needs from outside. An entry point builds it and hands it to `App`. */
export type Services = Readonly<{
  account: Account;
  cloudFor: (uid: string) => Cloud;
  connectivity: Connectivity;
  sqlFiles: SqlFiles;
  keyValues: KeyValueStore;
  location: LocationService;
  tileFiles: TileFiles;
  /** An XYZ address whose tiles may be stored, if the deployment has one. */
  tileUrl: string | null;
  exporter: Exporter;
  /** Language codes, the preferred one first. */
  deviceLanguages: readonly string[];
  system: System;
  MapView: ComponentType<MapViewProps>;
  DateInput: ComponentType<DateInputProps>;
}>;

export const [ServicesContext, useServices] = createRequiredContext<Services>('Services');
