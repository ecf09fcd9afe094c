/** Usage: `tsx bundle.mts ENTRY FOLDER`. Writes a folder that Firebase can run. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { pick } from 'es-toolkit';
import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

const [entry = 'index.ts', folder = 'dist'] = process.argv.slice(2);

// A deployment cannot resolve a workspace, so all but Firebase's own packages go inside.
const dependencies = pick(manifest.dependencies, ['firebase-admin', 'firebase-functions']);

await build({
  entryPoints: [entry],
  outfile: join(folder, 'index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});
await writeFile(
  join(folder, 'package.json'),
  JSON.stringify({ private: true, main: 'index.js', dependencies }, null, 2)
);
