import type { Identified } from '@xeira/domain';
import { noop, withTimeout } from 'es-toolkit';
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase/firestore';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { type Cloud, CloudError, type CloudQuery, type CloudWrite } from '../../services/cloud';
import { callFunction, toCloudError } from './calls';
import type { Firebase } from './openFirebase';

/** Offline, the SDK's promises never settle. */
const DEADLINE_MS = 20_000;

/** For a backlog, or a holding's land, over one bar of signal. */
const BULK_DEADLINE_MS = 60_000;

export function createCloud({ auth, firestore, writer, functions }: Firebase, uid: string): Cloud {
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

  return {
    call: (name, input) => asUser(() => callFunction(functions, name, input)),

    read: <Data>(path: string) =>
      asUser(async () => {
        const snapshot = await withTimeout(
          () => getDocFromServer(doc(firestore, path)),
          DEADLINE_MS
        );
        return snapshot.data() as Data | undefined;
      }),

    query: <Data>(wanted: CloudQuery) =>
      asUser(async () => {
        // Offline, plain `getDocs` succeeds with no documents.
        const { docs } = await withTimeout(
          () => getDocsFromServer(toQuery(firestore, wanted)),
          BULK_DEADLINE_MS
        );
        return docs.map(identified<Data>);
      }),

    watch: (wanted, onChanged) => watchServer(toQuery(firestore, wanted), onChanged),

    write: (writes) => asUser(() => withTimeout(() => commit(writer, writes), BULK_DEADLINE_MS)),

    reconnect: () =>
      asUser(async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),
  };
}

function commit(writer: lite.Firestore, writes: readonly CloudWrite[]): Promise<void> {
  const batch = lite.writeBatch(writer);
  for (const { path, fields } of writes) {
    if (fields) batch.set(lite.doc(writer, path), fields, { mergeFields: Object.keys(fields) });
    else batch.delete(lite.doc(writer, path));
  }
  return batch.commit();
}

function toQuery(firestore: Firestore, wanted: CloudQuery): Query {
  const conditions = (wanted.where ?? []).map((condition) => where(...condition));
  return query(collection(firestore, wanted.collection), ...conditions);
}

function identified<Data>(snapshot: QueryDocumentSnapshot): Identified<Data> {
  return { id: snapshot.id, data: snapshot.data() as Data };
}

/** Changes seen in a cached, and so maybe partial, view are held until the server confirms it. */
function watchServer<Data>(
  watched: Query,
  onChanged: (documents: Identified<Data>[]) => void
): () => void {
  const changedIds = new Set<string>();
  return onSnapshot(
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
