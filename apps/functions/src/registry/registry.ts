import type {
  ActionTypeCatalogue,
  ChangeRequest,
  Holding,
  Land,
  RegistryCopy,
  Verdict,
} from '@xeira/domain';

export type RegistryOperation = ChangeRequest & Readonly<{ remoteId: string | null }>;

type RegistryChanges = Readonly<{
  copies: readonly RegistryCopy[];
  cursor: string;
  hasMore: boolean;
}>;

/** The regional farm registry. A read that gets no whole, valid answer throws a `CallError`. */
export type Registry = Readonly<{
  /** Trades a national ID for the registry's own handle, so that the ID need not be kept. */
  citizenId: (nationalId: string) => Promise<string>;
  holdings: (citizenId: string) => Promise<Holding[]>;
  /** Null if the known version is still current. */
  actionTypes: (knownVersion: string | null) => Promise<ActionTypeCatalogue | null>;
  /** Null if the known version is still current. */
  land: (citizenId: string, holdingId: string, knownVersion: string | null) => Promise<Land | null>;
  changes: (
    citizenId: string,
    holdingId: string,
    cursor: string | null
  ) => Promise<RegistryChanges>;
  /** One verdict for each operation, whatever happens. */
  apply: (citizenId: string, operations: readonly RegistryOperation[]) => Promise<Verdict[]>;
}>;
