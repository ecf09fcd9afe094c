export type SqlValue = string | number | null;

export type SqlConnection = Readonly<{
  /** Runs several statements that take no parameters. */
  script: (sql: string) => Promise<void>;
  run: (sql: string, parameters?: readonly SqlValue[]) => Promise<void>;
  all: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}>;

export type SqlFiles = Readonly<{
  open: (name: string) => Promise<SqlConnection>;
  /** The database must be closed first. */
  remove: (name: string) => Promise<void>;
}>;

/** The shape of AsyncStorage, which secure storage is given too. */
export type KeyValueStore = Readonly<{
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}>;
