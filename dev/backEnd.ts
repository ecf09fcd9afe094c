import { startEmulators } from '../test/emulators/start';
import { LOOPBACK, type Site } from './addresses';
import { identityApp } from './identity/server';
import { createDesk, type Enrolment } from './registry/desk';
import { createLedger } from './registry/ledger';
import { registryApp } from './registry/server';
import { requireFreePorts, serve, type Stop } from './servers';
import { tilesApp } from './tiles/server';

export function siteFromEnvironment(defaultPort: number, host = LOOPBACK): Site {
  const appPort = Number(process.env.XEIRA_PORT ?? defaultPort);
  if (!Number.isInteger(appPort) || appPort < 1024 || appPort > 65_000) {
    throw new Error('XEIRA_PORT must be a whole number from 1024 to 65000.');
  }
  return { host, appPort };
}

/** The Firebase emulators, with the stand-in registry, identity service and tile source. */
export async function startBackEnd(site: Site, citizens: readonly Enrolment[] = []): Promise<Stop> {
  await requireFreePorts(site);
  const ledger = createLedger();
  citizens.forEach(createDesk(ledger).enrol);

  const stops = [
    await startEmulators(site),
    await serve(site, 'registry', registryApp(ledger)),
    await serve(site, 'identity', identityApp(site, ledger.citizens)),
    await serve(site, 'tiles', tilesApp()),
  ];
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
  };
}
