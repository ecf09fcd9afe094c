import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import { Platform } from 'react-native';

import { connectivity } from '../connectivity';
import { location } from '../location';

jest.mock('expo-location');
jest.mock('expo-network');
jest.mock('expo-linking');

test.each([
  ['off', false, { status: 'granted' }],
  ['denied', true, { status: 'denied' }],
  ['granted', true, { status: 'granted', android: { accuracy: 'fine' } }],
  ['approximate', true, { status: 'granted', android: { accuracy: 'coarse' } }],
  ['approximate', true, { status: 'granted', ios: { accuracy: 'reduced' } }],
])('location access is %s with services on: %p and the answer %j', async (access, isOn, answer) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await location.access()).toBe(access);
});

test('a watch asks for every fix at the best accuracy, and stops even before it has started', async () => {
  const [remove, onFix] = [jest.fn(), jest.fn()];
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const stop = location.watch(onFix);

  const [options, report] = Location.watchPositionAsync.mock.lastCall;
  report({ coords: { latitude: 42.5, longitude: -8.7, accuracy: null }, timestamp: 7 });
  stop();
  await new Promise(setImmediate);

  expect(options).toMatchObject({ accuracy: Location.Accuracy.Highest, distanceInterval: 0 });
  expect(onFix).toHaveBeenCalledWith({ lat: 42.5, lng: -8.7, accuracyM: null, takenAtMs: 7 });
  expect(remove).toHaveBeenCalledTimes(1);
});

test("on Android, location that is off opens the system's switch, and a denial the app's page", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await location.openSettings('off');
  await location.openSettings('denied');
  expect(Linking.sendIntent.mock.calls).toEqual([['android.settings.LOCATION_SOURCE_SETTINGS']]);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('connectivity reports edges only, and counts not knowing as connected', async () => {
  const onChange = jest.fn();
  connectivity.subscribe(onChange);
  for (const isConnected of [false, false, true, undefined, false]) {
    Network.addNetworkStateListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  }
  expect(onChange.mock.calls.flat()).toEqual([false, true, false]);

  Network.getNetworkStateAsync.mockRejectedValue(new Error('Unknown'));
  expect(await connectivity.isConnected()).toBe(true);
});
