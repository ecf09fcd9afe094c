import { openWorkspace } from '@xeira/mobile/src/application/workspace';
import { CloudError } from '@xeira/mobile/src/services/cloud';

import { createKeyValues } from '../support/keyValues';
import { createSqlFiles } from '../support/sqlite';

class DiskError extends Error {}

const never = () => new Promise(() => {});

/**
 * A phone whose process, disk and network can be made to fail. Faults are armed ahead, and strike
 * at the nth write or the nth use of the network from then.
 */
export function createPhone(name, server, network) {
  const sqlFiles = createSqlFiles();
  const keyValues = createKeyValues();
  let ids = 0;
  let life = { isOver: true };

  const phone = {
    name,
    keyValues,
    workspace: null,
    isOnline: true,
    isSessionLive: true,
    clockErrorMs: 0,
    diskFault: null,
    networkFaults: [],
    crashes: [],
    noteCrash: (error) => error instanceof DiskError || phone.crashes.push(error),
    onConnectivity: (_isConnected) => {},
    file: () => [...sqlFiles.files.values()][0],
    rows: () =>
      phone
        .file()
        .prepare('SELECT json FROM actions ORDER BY local_id')
        .pluck()
        .all()
        .map((json) => JSON.parse(json)),
    newId: () => `${name}-${++ids}`,

    /** A fault can strike the launch too, and then there is no workspace. */
    launch() {
      phone.kill();
      life = { isOver: false };
      openWorkspace(servicesFor(life), 'ana').then((workspace) => {
        phone.workspace = workspace;
        workspace.engine.follow('h1');
        void workspace.engine.syncNow();
      }, phone.noteCrash);
    },

    /** Nothing of the dead process runs on: its calls simply never return. */
    kill() {
      life.isOver = true;
      phone.workspace?.engine.stop();
      phone.workspace = null;
      if (phone.file()?.inTransaction) phone.file().exec('ROLLBACK');
    },
  };

  function servicesFor(process) {
    const whileAlive =
      (work) =>
      async (...args) => {
        if (process.isOver) return never();
        const [outcome] = await Promise.allSettled([work(...args)]);
        if (process.isOver) return never();
        if (outcome.status === 'rejected') throw outcome.reason;
        return outcome.value;
      };

    const onDisk = (write) =>
      whileAlive(async (...args) => {
        const fault = phone.diskFault;
        if (fault && args[0] !== 'ROLLBACK' && fault.after-- === 0) {
          phone.diskFault = null;
          if (fault.kind === 'kill') return phone.kill();
          throw new DiskError();
        }
        return write(...args);
      });

    const onNetwork = (send) =>
      whileAlive(async (...args) => {
        if (!phone.isOnline) throw new CloudError('unreachable');
        return network.carry(
          phone.networkFaults.shift(),
          () => send(...args),
          () => {
            throw new CloudError('unreachable');
          }
        );
      });

    const cloud = server.cloudFor('ana', () => phone.isSessionLive);
    return {
      sqlFiles: {
        async open(fileName) {
          const sql = await sqlFiles.open(fileName);
          return {
            ...sql,
            script: onDisk(sql.script),
            run: onDisk(sql.run),
            all: whileAlive(sql.all),
          };
        },
      },
      keyValues: { ...keyValues, setItem: onDisk(keyValues.setItem) },
      cloudFor: () => ({
        ...cloud,
        call: onNetwork(cloud.call),
        read: onNetwork(cloud.read),
        query: onNetwork(cloud.query),
        // Any page may be cut short, so here every one is.
        page: onNetwork((wanted) => cloud.page({ ...wanted, limit: 2 })),
        write: onNetwork(cloud.write),
      }),
      connectivity: {
        isConnected: async () => phone.isOnline,
        subscribe(listener) {
          phone.onConnectivity = listener;
          return () => (phone.onConnectivity = () => {});
        },
      },
      system: {
        now: () => new Date(server.clock.now.getTime() + phone.clockErrorMs),
        newId: phone.newId,
        reportError: phone.noteCrash,
      },
    };
  }

  return phone;
}
