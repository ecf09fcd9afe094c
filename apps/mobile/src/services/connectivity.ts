/** A hint only: a phone can be connected and still reach nothing. */
export type Connectivity = Readonly<{
  isConnected: () => Promise<boolean>;
  subscribe: (onChange: (connected: boolean) => void) => () => void;
}>;
