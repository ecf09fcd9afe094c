import { LOOPBACK, type Site } from './addresses';

export function siteFromEnvironment(defaultPort: number, host = LOOPBACK): Site {
  const appPort = Number(process.env.XEIRA_PORT ?? defaultPort);
  if (!Number.isInteger(appPort) || appPort < 1024 || appPort > 65_000) {
    throw new Error('XEIRA_PORT must be a whole number from 1024 to 65000.');
  }
  return { host, appPort };
}
