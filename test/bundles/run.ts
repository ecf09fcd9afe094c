/** `npm run build:native`: exports both phone bundles, and checks that only the app is in them. */
import assert from 'node:assert/strict';

import { exportBundles } from './exportBundles';

const NOT_SHIPPED =
  /^\/(dev|test)\/|\/__tests__\/|\/node_modules\/(leaflet|rxdb|oidc-provider|react-native-web)\//;

async function main() {
  for (const { platform, bytes, sources } of await exportBundles()) {
    assert(
      sources.includes('/apps/mobile/index.ts'),
      'The source map does not name the entry point.'
    );
    assert.deepEqual(
      sources.filter((source) => NOT_SHIPPED.test(source)),
      []
    );
    console.log(
      `${platform}: ${(bytes / 1e6).toFixed(1)} MB, ${sources.length} modules, none from dev/ or test/`
    );
  }
}

void main();
