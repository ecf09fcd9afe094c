import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationService } from '../services/location';

// The library's default is about 100 m, and it stays silent until the phone has moved.
const EVERY_FIX: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

export const location: LocationService = {
  async access() {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    let permission = await Location.getForegroundPermissionsAsync();
    if (permission.status === Location.PermissionStatus.UNDETERMINED) {
      permission = await Location.requestForegroundPermissionsAsync();
    }
    if (permission.status !== Location.PermissionStatus.GRANTED) return 'denied';
    const isCoarse =
      permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    return isCoarse ? 'approximate' : 'granted';
  },

  watch(onFix) {
    const subscription = Location.watchPositionAsync(
      EVERY_FIX,
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          takenAtMs: timestamp,
        })
      // A watch that cannot start brings no fix, which the screens already report.
    ).catch(() => null);
    return () => void subscription.then((started) => started?.remove());
  },

  openSettings: (cause) =>
    cause === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
