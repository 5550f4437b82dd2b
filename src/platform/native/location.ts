import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { DevicePosition, LocationAdapter, LocationPermission } from '../adapters';

// With Google's location accuracy service off, Android would offer to turn it on and fail if the
// user declines, although GPS alone gives a position.
const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
};

const WATCH_OPTIONS: Location.LocationOptions = {
  ...FIX_OPTIONS,
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 2,
  timeInterval: 1000,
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
    return toDevicePosition(await Location.getCurrentPositionAsync(FIX_OPTIONS));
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
