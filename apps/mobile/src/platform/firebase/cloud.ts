import type { Identified } from '@xeira/domain';
import { noop, withTimeout } from 'es-toolkit';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import {
  type Cloud,
  CloudError,
  type CloudPage,
  type CloudQuery,
  type CloudWrite,
} from '../../services/cloud';
import { callFunction, toCloudError } from './calls';
import type { Firebase } from './openFirebase';

/** With one bar of signal, a request may neither end nor fail. */
const DEADLINE_MS = 20_000;

/** For a backlog, or a holding's land. */
const BULK_DEADLINE_MS = 60_000;

export function createCloud({ auth, direct, streaming, functions }: Firebase, uid: string): Cloud {
  /** One user's work is never sent under another's token. */
  async function requireUser(): Promise<void> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== uid) throw new CloudError('session_ended');
    await auth.currentUser.getIdToken();
  }

  async function asUser<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      await withTimeout(requireUser, DEADLINE_MS);
      return await work();
    } catch (error) {
      throw toCloudError(error);
    }
  }

  function documentsIn<Data>(
    read: () => Promise<{ docs: lite.QueryDocumentSnapshot[] }>
  ): Promise<Identified<Data>[]> {
    return asUser(async () =>
      (await withTimeout(read, BULK_DEADLINE_MS)).docs.map(identified<Data>)
    );
  }

  return {
    call: (name, input) => asUser(() => callFunction(functions, name, input)),

    read: <Data>(path: string) =>
      asUser(async () => {
        const snapshot = await withTimeout(() => lite.getDoc(lite.doc(direct, path)), DEADLINE_MS);
        return snapshot.data() as Data | undefined;
      }),

    // Offline, plain `getDocs` succeeds with no documents.
    query: (wanted) => documentsIn(() => full.getDocsFromServer(toQuery(streaming, wanted))),

    // Where the server fails in mid-reply, Lite returns what had come as if it were all.
    page: (wanted) => documentsIn(() => lite.getDocs(toPageQuery(direct, wanted))),

    watch: (wanted, onChanged) => watchServer(toQuery(streaming, wanted), onChanged),

    write: (writes) => asUser(() => withTimeout(() => commit(direct, writes), BULK_DEADLINE_MS)),

    reconnect: () =>
      asUser(async () => {
        await full.disableNetwork(streaming);
        await full.enableNetwork(streaming);
      }),
  };
}

function commit(firestore: lite.Firestore, writes: readonly CloudWrite[]): Promise<void> {
  const batch = lite.writeBatch(firestore);
  for (const { path, fields } of writes) {
    if (fields) batch.set(lite.doc(firestore, path), fields, { mergeFields: Object.keys(fields) });
    else batch.delete(lite.doc(firestore, path));
  }
  return batch.commit();
}

function toQuery(firestore: full.Firestore, { collection, where = [] }: CloudQuery): full.Query {
  return full.query(
    full.collection(firestore, collection),
    ...where.map((test) => full.where(...test))
  );
}

function toPageQuery(firestore: lite.Firestore, page: CloudPage): lite.Query {
  const { collection, where = [], risingBy, limit } = page;
  return lite.query(
    lite.collection(firestore, collection),
    ...where.map((test) => lite.where(...test)),
    lite.orderBy(risingBy),
    lite.limit(limit)
  );
}

function identified<Data>(snapshot: lite.QueryDocumentSnapshot): Identified<Data> {
  return { id: snapshot.id, data: snapshot.data() as Data };
}

/** Changes seen in a cached, and so maybe partial, view are held until the server confirms it. */
function watchServer<Data>(
  watched: full.Query,
  onChanged: (documents: Identified<Data>[]) => void
): () => void {
  const changedIds = new Set<string>();
  return full.onSnapshot(
    watched,
    { includeMetadataChanges: true },
    (snapshot) => {
      snapshot.docChanges().forEach((change) => changedIds.add(change.doc.id));
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      const changed = snapshot.docs.filter(({ id }) => changedIds.has(id));
      changedIds.clear();
      if (changed.length > 0) onChanged(changed.map(identified<Data>));
    },
    // The next sync meets the same failure, reports it, and listens again.
    noop
  );
}
