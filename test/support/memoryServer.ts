import { answerCall } from '@xeira/functions/src/answerCall';
import { CallError } from '@xeira/functions/src/callError';
import { createHttpRegistry } from '@xeira/functions/src/registry/httpRegistry';
import { toCloudError } from '@xeira/mobile/src/platform/firebase/calls';

import { answerRequest } from '../../dev/registry/api';
import { createDesk } from '../../dev/registry/desk';
import { createLedger } from '../../dev/registry/ledger';
import { smallFarm } from './farm';
import { createMemoryFirestore, overTheWire } from './memoryFirestore';

/** The real functions and the stand-in registry in one process, over an in-memory Firestore. */
export function createMemoryServer() {
  const clock = { now: new Date('2026-06-15T10:00:00Z') };
  const ledger = createLedger(() => clock.now);
  const firestore = createMemoryFirestore();

  const server = {
    clock,
    ledger,
    firestore,
    desk: createDesk(ledger),
    /** Replace it to come between the functions and the registry. */
    toRegistry: async (request, deliver) => deliver(),
    /** Replace it to come between the functions and their Firestore transactions. */
    toFirestore: (deliver) => deliver(),
    enrol(uid = 'ana', farms = [smallFarm()]) {
      server.desk.enrol({ id: uid, nationalId: uid, name: uid, description: '', farms });
      return server;
    },
    records: (holdingId = 'h1') => server.desk.actions({ holdingId }),
    cloudFor: (uid, isSessionLive = () => true) => ({
      ...firestore.clientOf(uid, isSessionLive),
      async call(name, input) {
        const token = { citizenId: uid, expiresAt: isSessionLive() ? Infinity : 0 };
        try {
          return overTheWire(await answerCall(parts, name, overTheWire(input), { uid, token }));
        } catch (error) {
          throw error instanceof CallError
            ? toCloudError({ details: { cause: error.failure } })
            : error;
        }
      },
    }),
  };

  const parts = {
    now: () => clock.now,
    documents: {
      ...firestore.documents,
      transact: (decide) => server.toFirestore(() => firestore.documents.transact(decide)),
    },
    registry: createHttpRegistry((request) =>
      server.toRegistry(request, () => overTheWire(answerRequest(ledger, overTheWire(request))))
    ),
  };
  return server;
}
