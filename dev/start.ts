/** `npm run dev` and `npm run dev:phone`. */
import { join, resolve } from 'node:path';

import { DEV_APP_PORT, type Site, urlOf } from './addresses';
import { startBackEnd } from './backEnd';
import { testCitizens } from './demo/citizens';
import { farmFromFile } from './demo/landFile';
import { runExpo } from './expo';
import { siteFromEnvironment } from './site';

const phoneHost = process.env.XEIRA_HOST;
const landFile = process.env.XEIRA_LAND;
const forPhone = process.argv[2] === 'phone';

const interruption = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => interruption.abort());

async function main(): Promise<void> {
  if (forPhone && !phoneHost) {
    throw new Error("Set XEIRA_HOST to this computer's address on the phone's network.");
  }
  const site = siteFromEnvironment(DEV_APP_PORT, forPhone ? phoneHost : undefined);
  const extraFarms = landFile ? [farmFromFile(resolve(process.env.INIT_CWD ?? '.', landFile))] : [];

  console.log('Starting the emulators and the stand-ins…');
  const stopBackEnd = await startBackEnd(site, testCitizens(extraFarms));
  try {
    printAddresses(site);
    await serveApp(site);
  } finally {
    await stopBackEnd();
  }
}

function printAddresses(site: Site): void {
  console.log(`
  App            ${urlOf(forPhone ? site : { ...site, host: 'localhost' }, 'app')}
  Registry desk  ${urlOf(site, 'registry')}
  Identity       ${urlOf(site, 'identity')}
  Tiles          ${urlOf(site, 'tiles')}
  Emulators      ${urlOf(site, 'auth')} (Auth), ${urlOf(site, 'firestore')} (Firestore), ${urlOf(site, 'functions')} (Functions)

  The first load builds the app, and can take a minute. Ctrl-C stops everything.
`);
}

async function serveApp({ host, appPort }: Site): Promise<void> {
  const args = ['start', '--port', String(appPort), ...(forPhone ? ['--dev-client'] : [])];
  interruption.signal.throwIfAborted();
  const expo = runExpo(forPhone ? join(__dirname, 'phone') : __dirname, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_DEV_HOST: host,
      EXPO_PUBLIC_DEV_PORT: String(appPort),
    },
  });
  interruption.signal.addEventListener('abort', () => expo.kill());
  await expo;
}

main().catch((error: Error) => {
  if (interruption.signal.aborted) return;
  console.error(error.message);
  process.exitCode = 1;
});
