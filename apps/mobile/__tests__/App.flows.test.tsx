import { randomUUID } from 'node:crypto';

import { configure, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';

import { createKeyValues } from '../../../test/support/keyValues';
import { createMemoryServer } from '../../../test/support/memoryServer';
import { createSqlFiles } from '../../../test/support/sqlite';
import { App } from '../App';
import { createObservable } from '../src/lib/observable';
import { nativeServices } from '../src/platform/nativeServices';

configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers({ advanceTimers: true });
afterAll(() => jest.useRealTimers());

const tap = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));

/** The whole app on React Native's own components and the phone's views, which no browser shows. */
async function openHolding(overrides) {
  const server = createMemoryServer().enrol();
  const services = {
    ...nativeServices,
    account: {
      state: createObservable({ session: { subject: 'ana', displayName: 'Ana' }, attempt: 'none' }),
    },
    cloudFor: server.cloudFor,
    connectivity: { isConnected: async () => true, subscribe: () => () => {} },
    sqlFiles: createSqlFiles(),
    keyValues: createKeyValues(),
    location: { access: async () => 'off' },
    tileUrl: null,
    deviceLanguages: ['gl'],
    system: { now: () => server.clock.now, newId: randomUUID, reportError: jest.fn() },
    ...overrides,
  };
  render(<App services={services} />);
  await tap(/Viñas da Proba/);
  return { server, services };
}

test('with location off and no tile address, a pruning still reaches the registry', async () => {
  const { server } = await openHolding();
  await screen.findByText('Localización apagada');
  for (const name of ['Nova actuación', 'Poda', 'Finalizar']) await tap(name);
  await screen.findByText('Sincronizada');
  expect(server.records()).toMatchObject([{ status: 'pending_validation' }]);

  await tap('Volver');
  await tap('Configuración');
  await screen.findByText(/non ten ningún mapa de fondo/);
}, 120_000);

test('a crash is reported, and its screen lets the user carry on', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const crash = new Error('The map broke.');
  const { services } = await openHolding({
    MapView() {
      throw crash;
    },
  });
  await screen.findByText('Algo fallou');
  expect(services.system.reportError.mock.calls[0][0]).toBe(crash);

  await tap('Continuar');
  await waitFor(() => expect(screen.getByText(/Última descarga/)).toBeOnTheScreen());
}, 120_000);
