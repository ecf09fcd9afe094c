import { startEmulators } from '../test/emulators/start';
import type { Site } from './addresses';
import { identityApp } from './identity/server';
import { createDesk, type Enrolment } from './registry/desk';
import { createLedger } from './registry/ledger';
import { registryApp } from './registry/server';
import { requireFreePorts, serve, type Stop } from './servers';
import { tilesApp } from './tiles/server';

/** The Firebase emulators, with the stand-in registry, identity service and tile source. */
export async function startBackEnd(site: Site, citizens: readonly Enrolment[] = []): Promise<Stop> {
  await requireFreePorts(site);
  const ledger = createLedger();
  citizens.forEach(createDesk(ledger).enrol);

  const stops = [
    await startEmulators(site),
    await serve(site, 'registry', registryApp(ledger)),
    await serve(site, 'identity', await identityApp(site, ledger.citizens)),
    await serve(site, 'tiles', tilesApp()),
  ];
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
  };
}
