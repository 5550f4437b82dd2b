import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { DevicePosition, LocationAdapter, LocationPermission } from '../adapters';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 2,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function toDevicePosition({ coords }: Location.LocationObject): DevicePosition {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

export const nativeLocation: LocationAdapter = {
  async getPermission() {
    const response = await Location.getForegroundPermissionsAsync();
    const isUndetermined = response.status === Location.PermissionStatus.UNDETERMINED;
    return isUndetermined ? 'undetermined' : toPermission(response);
  },

  async requestPermission() {
    return toPermission(await Location.requestForegroundPermissionsAsync());
  },

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async getCurrentPosition() {
    const location = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return toDevicePosition(location);
  },

  async watchPosition(onPosition, onError) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => onPosition(toDevicePosition(location)),
      (reason) => onError(new Error(reason)),
    );
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
};
