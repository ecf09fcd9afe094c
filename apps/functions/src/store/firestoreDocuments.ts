import type { Firestore } from 'firebase-admin/firestore';

import type { Documents, ReadAll } from './documents';

export function createFirestoreDocuments(firestore: Firestore): Documents {
  const readWith =
    (reader: Pick<Firestore, 'getAll'>): ReadAll =>
    async <Data>(paths: readonly string[]) => {
      if (paths.length === 0) return [];
      const snapshots = await reader.getAll(...paths.map((path) => firestore.doc(path)));
      return snapshots.map((snapshot) => snapshot.data() as Data | undefined);
    };

  return {
    readAll: readWith(firestore),

    async list<Data>(collection: string) {
      const { docs } = await firestore.collection(collection).get();
      return docs.map((snapshot) => ({ id: snapshot.id, data: snapshot.data() as Data }));
    },

    transact: (decide) =>
      firestore.runTransaction(async (transaction) => {
        const plan = await decide(readWith(transaction));
        for (const { path, data } of plan.writes) {
          if (data) transaction.set(firestore.doc(path), data);
          else transaction.delete(firestore.doc(path));
        }
        return plan;
      }),
  };
}
