import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { startBackEnd } from '../../dev/backEnd';
import { runExpo } from '../../dev/expo';
import { serve } from '../../dev/servers';
import { site } from './site';

const ROOT = join(__dirname, '../..');

/** The back end, and a production export of the browser entry. Returns what stops them. */
export async function startWebApp() {
  const root = join(ROOT, 'test/.run', `web-${site.appPort}`);
  const [stopBackEnd] = await Promise.all([
    startBackEnd(site),
    runExpo(join(ROOT, 'dev'), ['export', '--platform', 'web', '--output-dir', root]),
  ]);
  const pages = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  const stopPages = await serve(site, 'app', pages);
  return () => Promise.all([stopPages(), stopBackEnd()]);
}

export function chromiumOptions() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name))
  );
  const executablePath = process.env.XEIRA_CHROMIUM ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on the PATH. Set XEIRA_CHROMIUM to it.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'gl-ES',
  timezoneId: 'Europe/Madrid',
  permissions: ['geolocation'],
};
