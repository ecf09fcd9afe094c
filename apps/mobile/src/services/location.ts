import type { Point } from '@xeira/domain';

export type LocationAccess = 'granted' | 'denied' | 'approximate' | 'off';

export type Fix = Point & Readonly<{ accuracyM: number | null; takenAtMs: number }>;

export type LocationService = Readonly<{
  /** Asks the user, if they have not been asked yet. */
  access: () => Promise<LocationAccess>;
  /** Reports fixes until the returned function is called. */
  watch: (onFix: (fix: Fix) => void) => () => void;
  openSettings: (cause: LocationAccess) => Promise<void>;
}>;
