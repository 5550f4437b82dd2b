import type { DevicePosition, LocationAdapter } from '../../src/platform/adapters';

const PERMISSIONS_BY_STATE = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'undetermined',
} as const;

function toDevicePosition({ coords }: GeolocationPosition): DevicePosition {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSIONS_BY_STATE[state];
}

export const browserLocation: LocationAdapter = {
  getPermission,

  async requestPermission() {
    const permission = await getPermission();
    if (permission !== 'undetermined') return permission;
    // A browser prompts only when a page asks for a position.
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      );
    });
  },

  hasServicesEnabled: async () => true,

  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        (position) => resolve(toDevicePosition(position)),
        (error) => reject(new Error(error.message)),
      );
    }),

  async watchPosition(onPosition, onError) {
    const watchId = navigator.geolocation.watchPosition(
      (position) => onPosition(toDevicePosition(position)),
      (error) => onError(new Error(error.message)),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },

  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
};
