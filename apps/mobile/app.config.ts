import type { ConfigContext, ExpoConfig } from 'expo/config';

/** What a build carries to the running app. None of it is secret. */
export type AppSettings = Readonly<{
  firebase: Readonly<{ projectId: string; apiKey: string }>;
  sentryDsn: string;
  tileUrl?: string;
}>;

const REQUIRED = [
  'FIREBASE_PROJECT_ID',
  'FIREBASE_API_KEY',
  'GOOGLE_MAPS_ANDROID_KEY',
  'GOOGLE_MAPS_IOS_KEY',
  'SENTRY_DSN',
] as const;

type Environment = Record<(typeof REQUIRED)[number], string> & NodeJS.ProcessEnv;

function readEnvironment(): Environment {
  const environment = process.env;
  const missing = REQUIRED.filter((name) => !environment[name]?.trim());
  if (missing.length > 0) throw new Error(`Missing settings: ${missing.join(', ')}.`);

  const { TILE_URL } = environment;
  if (TILE_URL && !/^https:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/.test(TILE_URL)) {
    throw new Error('TILE_URL must be an https address with {z}, {x} and {y} in it.');
  }
  return environment as Environment;
}

/** Adds the deployment's settings to `app.json`. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const env = readEnvironment();
  const extra: AppSettings = {
    firebase: { projectId: env.FIREBASE_PROJECT_ID, apiKey: env.FIREBASE_API_KEY },
    sentryDsn: env.SENTRY_DSN,
    tileUrl: env.TILE_URL || undefined,
  };
  return {
    ...config,
    extra,
    plugins: [
      ...(config.plugins ?? []),
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
      ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }],
    ],
  };
}
