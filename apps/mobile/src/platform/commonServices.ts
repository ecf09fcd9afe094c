import AsyncStorage from '@react-native-async-storage/async-storage';
import { compact } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Services } from '../services/services';
import type { KeyValueStore } from '../services/storage';
import { connectivity } from './connectivity';
import { createAccount } from './firebase/account';
import { createCloud } from './firebase/cloud';
import type { Firebase } from './firebase/openFirebase';
import { location } from './location';
import type { nativeServices } from './nativeServices';
import { sqlFiles } from './sqlite';

type Parts = Readonly<{
  firebase: Firebase;
  secureStore: KeyValueStore;
  tileUrl: string | null;
  reportError: (error: unknown) => void;
}>;

/** The services whose libraries run wherever Expo does. */
export function createCommonServices(parts: Parts): Omit<Services, keyof typeof nativeServices> {
  const { firebase, secureStore, tileUrl, reportError } = parts;
  return {
    account: createAccount(firebase, secureStore),
    cloudFor: (uid) => createCloud(firebase, uid),
    connectivity,
    sqlFiles,
    keyValues: AsyncStorage,
    location,
    tileUrl,
    deviceLanguages: compact(getLocales().map((locale) => locale.languageCode)),
    system: { now: () => new Date(), newId: () => randomUUID(), reportError },
  };
}
