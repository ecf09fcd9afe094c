import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { exporter } from '../exporter';
import { secureStore } from '../secureStore';
import { tileFiles } from '../tileFiles';

const mockKeychain = { items: new Map(), writesLeft: Infinity };

// Only the native half is replaced, so the library's own check of keys still runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockKeychain.items.get(key) ?? null,
  deleteValueWithKeyAsync: async (key) => mockKeychain.items.delete(key),
  async setValueWithKeyAsync(value, key) {
    if (Buffer.byteLength(value) > 2048 || mockKeychain.writesLeft-- <= 0)
      throw new Error('Refused');
    mockKeychain.items.set(key, Buffer.from(value).toString());
  },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('secure storage', () => {
  const key = 'firebase:authUser:AIza-1:[DEFAULT]';
  const long = `x${'🍇ñ'.repeat(2000)}`;

  test("takes Firebase's keys and long values, and leaves nothing behind", async () => {
    await secureStore.setItem(key, 'first');
    await secureStore.setItem(key, long);
    expect([await secureStore.getItem(key), await secureStore.getItem('other')]).toEqual([
      long,
      null,
    ]);
    await secureStore.removeItem(key);
    expect(mockKeychain.items.size).toBe(0);
  });

  test('keeps the old value whole if a write is cut short', async () => {
    await secureStore.setItem(key, 'old');
    mockKeychain.writesLeft = 2;
    await expect(secureStore.setItem(key, long)).rejects.toThrow('Refused');
    expect(await secureStore.getItem(key)).toBe('old');
  });
});

describe('tile files', () => {
  const freeSpace = (bytes) =>
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(bytes);

  test('are stored where the map looks for them, counted and removed', async () => {
    freeSpace(1e9);
    expect([await tileFiles.folders(), await tileFiles.fileNames('ana.h1')]).toEqual([[], []]);
    await tileFiles.write('ana.h1', '18_1_2', new Uint8Array([1, 2, 3]));

    expect([...new File(`${tileFiles.addressOf('ana.h1')}18_1_2`).bytesSync()]).toEqual([1, 2, 3]);
    expect(await tileFiles.fileNames('ana.h1')).toEqual(['18_1_2']);
    expect(await tileFiles.folders()).toEqual([{ name: 'ana.h1', bytes: 3 }]);
    await tileFiles.remove('ana.h1');
    expect(await tileFiles.folders()).toEqual([]);
  });

  test('leave room on a nearly full disk', async () => {
    freeSpace(50e6);
    await expect(tileFiles.write('ana.h1', '18_1_2', new Uint8Array(1))).rejects.toThrow(
      'nearly full'
    );
  });
});

test('exports are shared under their own names, and can be cleared', async () => {
  const printed = new File(Paths.cache, 'random.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await exporter.sharePdf('caderno', '<p>');
  await exporter.shareCsv('caderno', 'a;ñ');

  expect(
    shareAsync.mock.calls.map(([uri, { mimeType }]) => [
      new File(uri).name,
      new File(uri).textSync(),
      mimeType,
    ])
  ).toEqual([
    ['caderno.pdf', '%PDF', 'application/pdf'],
    ['caderno.csv', 'a;ñ', 'text/csv'],
  ]);
  await exporter.clear();
  expect(new Directory(Paths.cache).list()).toEqual([]);
});
