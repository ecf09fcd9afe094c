/** What makes logic unrepeatable, handed in so that tests can take hold of it. */
export type System = Readonly<{
  now: () => Date;
  /** A random UUID. */
  newId: () => string;
  reportError: (error: unknown) => void;
}>;
