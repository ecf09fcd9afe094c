import { attemptAsync } from 'es-toolkit';

type Readable = Readonly<{ getItem: (key: string) => Promise<string | null> }>;

/** Null if the value is missing or unreadable, as a key-value store's contents may be. */
export async function readStoredJson<Value>(store: Readable, key: string): Promise<Value | null> {
  const [, value] = await attemptAsync(
    async () => JSON.parse((await store.getItem(key)) ?? 'null') as Value | null
  );
  return value;
}
