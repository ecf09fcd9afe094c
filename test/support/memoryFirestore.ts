import { CloudError } from '@xeira/mobile/src/services/cloud';
import { sortBy } from 'es-toolkit';
import { get } from 'es-toolkit/compat';

export const overTheWire = (value) =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

const TESTS = { '==': (a, b) => a === b, '>': (a, b) => a > b };

/**
 * Firestore in memory, as the server and the phone see it. The contract suite holds it and the
 * emulator to the same behaviour.
 */
export function createMemoryFirestore() {
  const stored = new Map();
  const watchers = new Set();

  /** As Firestore bills: a read for each document, and one even for a query that finds none. */
  const usage = { reads: 0, writes: 0 };
  function billed(found) {
    usage.reads += Math.max(1, found.length);
    return found;
  }

  function matching({ collection, where = [] }, paths = [...stored.keys()]) {
    return paths
      .filter((path) => stored.has(path) && path.slice(0, path.lastIndexOf('/')) === collection)
      .filter((path) =>
        where.every(([field, test, value]) => TESTS[test](get(stored.get(path), field), value))
      )
      .map((path) => ({ id: path.split('/').pop(), data: overTheWire(stored.get(path)) }));
  }

  function commit(writes) {
    usage.writes += writes.length;
    for (const { path, data } of writes) {
      if (data) stored.set(path, overTheWire(data));
      else stored.delete(path);
    }
    watchers.forEach((notify) => notify(writes.map(({ path }) => path)));
  }

  const documents = {
    readAll: async (paths) => billed(paths.map((path) => overTheWire(stored.get(path)))),
    list: async (collection) => billed(matching({ collection })),
    async transact(decide) {
      const seen = new Map();
      const plan = await decide((paths) => {
        paths.forEach((path) => seen.set(path, stored.get(path)));
        return documents.readAll(paths);
      });
      if ([...seen].some(([path, data]) => stored.get(path) !== data))
        return documents.transact(decide);
      commit(plan.writes);
      return plan;
    },
  };

  /** With those of the rules that an honest phone can run into. */
  function clientOf(uid, isSessionLive = () => true) {
    function allow(path, isAllowed = true) {
      if (!isAllowed || !isSessionLive() || !path.startsWith(`users/${uid}/`)) {
        throw new CloudError('denied');
      }
    }

    function mayWrite({ path, fields }) {
      if (!fields) return !stored.get(path)?.registry;
      return stored.has(`users/${uid}/holdings/${fields.holdingId ?? path.split('/')[3]}`);
    }

    return {
      async read(path) {
        allow(path);
        return (await documents.readAll([path]))[0];
      },
      async query(query) {
        allow(query.collection);
        return billed(matching(query));
      },
      async page({ risingBy, limit, ...query }) {
        allow(query.collection);
        return billed(sortBy(matching(query), [({ data }) => get(data, risingBy)]).slice(0, limit));
      },
      watch(query, onChanged) {
        const notify = (paths?) => {
          const changed = matching(query, paths);
          if (changed.length > 0) onChanged(billed(changed));
        };
        usage.reads += 1;
        watchers.add(notify);
        notify();
        return () => watchers.delete(notify);
      },
      async write(writes) {
        // The rules look the holding up once for the batch.
        usage.reads += 1;
        writes.forEach((write) => allow(write.path, mayWrite(write)));
        commit(
          writes.map(({ path, fields }) => ({
            path,
            data: fields && { ...stored.get(path), ...fields },
          }))
        );
      },
      reconnect: async () => {},
    };
  }

  return { documents, clientOf, usage };
}
