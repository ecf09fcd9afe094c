import { setImmediate as nextTurn } from 'node:timers/promises';

import { CallError } from '@xeira/functions/src/callError';

import { smallFarm } from '../support/farm';
import { createMemoryServer } from '../support/memoryServer';
import { createNetwork } from './network';
import { createPhone } from './phone';

/** Nothing in the simulation waits on time or I/O, so one turn of the event loop runs it to rest. */
export const runToRest = () => nextTurn();

/** Two phones of one user, the functions, the registry and its clerk. */
export async function createWorld() {
  const server = createMemoryServer().enrol();
  const network = createNetwork();
  const world = {
    server,
    network,
    phones: [createPhone('a', server, network), createPhone('b', server, network)],
    registryFaults: [],
    firestoreFaults: [],
    /** Every save is told from all others by a mark in its notes. */
    marks: 0,
    /** The marks that were saved, and that nobody has replaced or deleted while looking at them. */
    owed: new Set(),
    /** Who has changed each action, by `localId`. */
    authors: new Map(),
    /** The actions that a user has deleted, by `localId`. */
    deleted: new Set(),
    /** The marks that were finalised unchanged, and so may lose to the registry after reaching it. */
    resubmitted: new Set(),
    openForms: new Map(),
  };

  server.toRegistry = (_request, deliver) =>
    network.carry(
      world.registryFaults.shift(),
      async () => deliver(),
      () => ({ status: 503 })
    );
  server.toFirestore = (deliver) =>
    network.carry(world.firestoreFaults.shift(), deliver, () => {
      throw new CallError('unavailable', 'Firestore failed.');
    });

  for (const phone of world.phones) phone.launch();
  await runToRest();
  return world;
}

/** Ends every fault, delivers what was late, and lets both phones sync. */
export async function heal(world) {
  world.registryFaults = [];
  world.firestoreFaults = [];
  world.server.desk.refuseNext({ holdingId: 'h1', reason: null });
  world.server.desk.linkHoldings({ citizenId: 'ana', holdings: [smallFarm().holding] });
  for (const phone of world.phones) {
    Object.assign(phone, {
      isOnline: true,
      isSessionLive: true,
      diskFault: null,
      networkFaults: [],
    });
    if (!phone.workspace) phone.launch();
  }
  do {
    world.network.release(0);
    await runToRest();
  } while (world.network.delayed.length > 0);

  // The first round may only learn that access is back, and the second send what that had stopped.
  for (let round = 0; round < 3; round++) {
    for (const phone of world.phones) await phone.workspace.engine.syncNow();
  }
  await runToRest();
}

export function dispose(world) {
  for (const phone of world.phones) {
    phone.kill();
    phone.file().close();
  }
}
