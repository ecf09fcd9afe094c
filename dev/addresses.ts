export const PROJECT_ID = 'demo-xeira';

export const DEV_APP_PORT = 8081;

/** Apart from the dev ports, so that tests can run beside `npm run dev`. */
export const TEST_APP_PORT = 18081;

const OFFSETS = {
  app: 0,
  registry: 1,
  identity: 2,
  tiles: 3,
  auth: 4,
  firestore: 5,
  functions: 6,
  firestoreSocket: 7,
  emulatorHub: 8,
  emulatorLogging: 9,
  eventarc: 10,
  tasks: 11,
} as const;

export type Part = keyof typeof OFFSETS;

export const PARTS = Object.keys(OFFSETS) as Part[];

/** Where the app is served. Every other part listens on a port that follows the app's. */
export type Site = Readonly<{ host: string; appPort: number }>;

export function portOf(site: Site, part: Part): number {
  return site.appPort + OFFSETS[part];
}

export function urlOf(site: Site, part: Part): string {
  return `http://${site.host}:${portOf(site, part)}`;
}

export const LOOPBACK = '127.0.0.1';
