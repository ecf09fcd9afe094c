import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import { type Part, PARTS, portOf, type Site } from './addresses';

export type Stop = () => Promise<void>;

type App = Readonly<{ fetch: Parameters<typeof getRequestListener>[0] }>;

export async function serve(site: Site, part: Part, app: App): Promise<Stop> {
  const port = portOf(site, part);
  const answer = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void answer(request, response));
  // Node's five seconds would close a connection just as a client reuses it.
  server.keepAliveTimeout = 120_000;
  try {
    await once(server.listen(port, site.host), 'listening');
  } catch (cause) {
    const message =
      (cause as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is busy. Free it, or move all the ports with XEIRA_PORT.`
        : `${site.host} is not an address of this computer. Check XEIRA_HOST.`;
    throw new Error(message, { cause });
  }
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}

export async function requireFreePorts(site: Site): Promise<void> {
  for (const part of PARTS) {
    const stop = await serve(site, part, { fetch: () => new Response() });
    await stop();
  }
}
