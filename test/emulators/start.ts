import { createWriteStream } from 'node:fs';
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import execa from 'execa';

import { type Part, portOf, PROJECT_ID, type Site } from '../../dev/addresses';
import type { Stop } from '../../dev/servers';

const ROOT = join(__dirname, '../..');

export async function startEmulators(site: Site): Promise<Stop> {
  const folder = join(ROOT, 'test/.run', `emulators-${site.appPort}`);
  await Promise.all([
    requireCommand(
      'java',
      '-version',
      'Java is missing. The Firestore emulator needs version 17 or later.'
    ),
    requireCommand(
      'firebase',
      '--version',
      'The Firebase CLI is missing: `firebase` is not on the PATH.'
    ),
    layOutProject(folder, site),
  ]);

  const log = join(folder, 'emulators.log');
  const emulators = execa(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: folder,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        TMPDIR: folder,
      },
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    }
  );
  const output = emulators.all as Readable;
  output.pipe(createWriteStream(log));
  await new Promise<void>((resolve, reject) => {
    createInterface(output).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
    });
    void emulators.then(() => reject(new Error(`The emulators did not start. See ${log}`)));
  });
  return async () => {
    emulators.kill('SIGTERM', { forceKillAfterTimeout: 30_000 });
    await emulators;
  };
}

async function requireCommand(command: string, flag: string, message: string): Promise<void> {
  const { failed } = await execa(command, [flag], { reject: false, stdin: 'ignore' });
  if (failed) throw new Error(message);
}

/** The CLI takes only paths inside its own folder, so the rules and functions are put there. */
async function layOutProject(folder: string, site: Site): Promise<void> {
  const functions = join(folder, 'functions');
  await rm(folder, { recursive: true, force: true });
  await mkdir(functions, { recursive: true });

  const at = (part: Part): object => ({ host: site.host, port: portOf(site, part) });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: at('auth'),
      firestore: { ...at('firestore'), websocketPort: portOf(site, 'firestoreSocket') },
      functions: at('functions'),
      hub: at('emulatorHub'),
      logging: at('emulatorLogging'),
      eventarc: at('eventarc'),
      tasks: at('tasks'),
      ui: { enabled: false },
    },
  };
  await Promise.all([
    writeFile(join(folder, 'firebase.json'), JSON.stringify(config)),
    writeFile(join(functions, '.env'), `SITE_HOST=${site.host}\nSITE_PORT=${site.appPort}\n`),
    copyFile(join(ROOT, 'firestore.rules'), join(folder, 'firestore.rules')),
    execa('tsx', ['apps/functions/bundle.mts', 'test/emulators/functionsEntry.ts', functions], {
      cwd: ROOT,
      preferLocal: true,
    }),
  ]);
}
