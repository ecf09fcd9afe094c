import { once, range } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { oneAtATime } from '../lib/oneAtATime';
import type { KeyValueStore } from '../services/storage';

/** Some iOS releases refuse a value over 2 KB, and a character may take four bytes. */
const PIECE = /.{1,500}/gsu;

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain outlives the app. Under a new prefix, a new install finds no old session. */
const installId = once((): string => {
  const file = new File(Paths.document, 'install-id');
  if (!file.exists) file.write(randomUUID());
  return file.textSync();
});

/** SecureStore takes only letters, digits, `.`, `-` and `_`, and Firebase's keys have colons. */
function headKey(key: string): string {
  const escaped = key.replace(/[^A-Za-z0-9-]/g, (other) => `_${other.charCodeAt(0)}_`);
  return `${installId()}.${escaped}`;
}

/** The head names the pieces, so replacing it switches from one whole value to the next. */
async function pieceKeys(key: string): Promise<string[]> {
  const head = await SecureStore.getItemAsync(headKey(key), OPTIONS);
  const [id, count = 0] = head?.split(' ') ?? [];
  return range(Number(count)).map((index) => `${id}.${index}`);
}

async function deleteAll(keys: readonly string[]): Promise<void> {
  await Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
}

const alone = oneAtATime();

export const secureStore: KeyValueStore = {
  getItem: (key) =>
    alone(async () => {
      const keys = await pieceKeys(key);
      const pieces = await Promise.all(keys.map((each) => SecureStore.getItemAsync(each, OPTIONS)));
      return pieces.length === 0 || pieces.includes(null) ? null : pieces.join('');
    }),

  setItem: (key, value) =>
    alone(async () => {
      const previous = await pieceKeys(key);
      const id = randomUUID();
      const pieces = value.match(PIECE) ?? [''];
      await Promise.all(
        pieces.map((piece, index) => SecureStore.setItemAsync(`${id}.${index}`, piece, OPTIONS))
      );
      await SecureStore.setItemAsync(headKey(key), `${id} ${pieces.length}`, OPTIONS);
      await deleteAll(previous);
    }),

  removeItem: (key) => alone(async () => deleteAll([headKey(key), ...(await pieceKeys(key))])),
};
