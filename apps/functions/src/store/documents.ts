import type { Identified } from '@xeira/domain';

/** Replaces the whole document, or deletes it if `data` is null. */
export type Write = Readonly<{ path: string; data: object | null }>;

export type ReadAll = <Data>(paths: readonly string[]) => Promise<(Data | undefined)[]>;

/** The little of Firestore that the server needs. */
export type Documents = Readonly<{
  readAll: ReadAll;
  list: <Data>(collection: string) => Promise<Identified<Data>[]>;
  /** The writes land together, and only if nothing that `decide` read has changed meanwhile. */
  transact: <Plan extends Readonly<{ writes: readonly Write[] }>>(
    decide: (readAll: ReadAll) => Plan | Promise<Plan>
  ) => Promise<Plan>;
}>;
