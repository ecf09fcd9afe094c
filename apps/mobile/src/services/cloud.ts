import type { Calls, Identified } from '@xeira/domain';

export type CloudFailure =
  /** No answer in time. A write may still land later. */
  | 'unreachable'
  /** The server answered, but it or the registry could not do the work. */
  | 'unavailable'
  | 'session_ended'
  /** The rules or the function would not allow it. The rules never say why. */
  | 'denied';

export class CloudError extends Error {
  constructor(
    readonly failure: CloudFailure,
    options?: ErrorOptions
  ) {
    super(failure, options);
    this.name = 'CloudError';
  }
}

export function isCloudError(error: unknown, ...failures: CloudFailure[]): error is CloudError {
  return error instanceof CloudError && failures.includes(error.failure);
}

export type CloudQuery = Readonly<{
  collection: string;
  where?: readonly (readonly [field: string, test: '==' | '>', value: string | number])[];
}>;

export type CloudPage = CloudQuery & Readonly<{ risingBy: string; limit: number }>;

/** Replaces the given top-level fields and keeps the rest, or deletes the document if null. */
export type CloudWrite = Readonly<{ path: string; fields: object | null }>;

/** Firestore and the functions, for one user. Every call settles, or fails with a `CloudError`. */
export type Cloud = Readonly<{
  call: <Name extends keyof Calls>(
    name: Name,
    input: Calls[Name]['input']
  ) => Promise<Calls[Name]['output']>;
  read: <Data>(path: string) => Promise<Data | undefined>;
  /** Every document that matches. */
  query: <Data>(query: CloudQuery) => Promise<Identified<Data>[]>;
  /** The first that match, much faster. It skips none, but a short page need not be the last. */
  page: <Data>(page: CloudPage) => Promise<Identified<Data>[]>;
  /** Reports documents as they come to match or change, until the returned function is called. */
  watch: <Data>(
    query: CloudQuery,
    onChanged: (documents: Identified<Data>[]) => void
  ) => () => void;
  /** All or nothing. */
  write: (writes: readonly CloudWrite[]) => Promise<void>;
  /** Ends the SDK's own wait between connection attempts. */
  reconnect: () => Promise<void>;
}>;
