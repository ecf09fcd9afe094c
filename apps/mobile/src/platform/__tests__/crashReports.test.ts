import * as Sentry from '@sentry/react-native';

import { startCrashReports } from '../crashReports';

const mockSent = [];

// The real SDK, with only its way out replaced.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => ({ count: mockSent.push(envelope) }),
    flush: async () => true,
  });
  // In a development build, this one would call the bundler.
  const integrations = (all) => all.filter(({ name }) => name !== 'DebugSymbolicator');
  return {
    ...sdk,
    init: jest.fn((options) =>
      sdk.init({ ...options, transport, integrations, enableNative: false })
    ),
  };
});

const SECRETS = {
  'at 42.503512, -8.775521': /503512|775521/,
  '{"lat":42.5035,"lng":-8.7755}': /42\.5035|8\.7755/,
  'GET https://tiles.example/18/124681/96818.png failed': /124681|96818/,
  'cannot write tiles/ana.h1/18_124681_96818': /124681|96818/,
  'Bearer eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiJhbmEifQ.c2lnbmF0dXJl': /eyJ/,
  'gal.xeira.app://sign-in?code=SplxlOBe': /SplxlOBe/,
  'DNI 12345678Z': /12345678/,
  'dni 12.345.678-z': /345\.678/,
  'NIE X1234567L': /1234567/,
  'nie y-7654321-g': /7654321/,
  'carme@correo.example': /carme/,
};

afterAll(() => jest.useRealTimers());

test('no coordinate, tile, token or national ID is in what Sentry would send', async () => {
  const report = startCrashReports('https://key@sentry.example/1');
  for (const secret of Object.keys(SECRETS)) {
    Sentry.setUser({ id: secret });
    Sentry.setExtra('detail', secret);
    Sentry.setTag('detail', secret);
    Sentry.setContext('form', { secret });
    Sentry.addBreadcrumb({ message: secret });
    report(
      Object.assign(
        new TypeError(`Saving ${mockSent.length} failed:\n${secret}`, { cause: new Error(secret) }),
        { secret }
      )
    );
    report({ [secret]: secret });
    await Sentry.flush();
  }

  const events = mockSent.map(([, [[, event]]]) => ({ ...event, event_id: null, timestamp: null }));
  const sent = JSON.stringify(events);
  expect(sent.match(/Saving \d+ failed/g)).toHaveLength(Object.keys(SECRETS).length);
  for (const trace of Object.values(SECRETS)) expect(sent).not.toMatch(trace);
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableNetworkBreadcrumbs: false })
  );
});
