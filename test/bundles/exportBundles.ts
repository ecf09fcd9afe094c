import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from '../../dev/expo';

const APP = join(__dirname, '../../apps/mobile');

/** Settings go into an app's manifest, not its bundle, so any values give the same bundles. */
export const SAMPLE_SETTINGS = {
  FIREBASE_PROJECT_ID: 'unset',
  FIREBASE_API_KEY: 'unset',
  GOOGLE_MAPS_ANDROID_KEY: 'unset',
  GOOGLE_MAPS_IOS_KEY: 'unset',
  SENTRY_DSN: 'unset',
};

/** Exports the production entry as Hermes bytecode, and tells what went into each bundle. */
export async function exportBundles() {
  await runExpo(APP, ['export', '--source-maps'], { env: SAMPLE_SETTINGS });
  return ['android', 'ios'].map((platform) => {
    const folder = join(APP, 'dist/_expo/static/js', platform);
    const file = join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.hbc'))
    );
    const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
    return { platform, bytes: statSync(file).size, sources };
  });
}
