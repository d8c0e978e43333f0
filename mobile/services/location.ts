import * as Location from 'expo-location';

export type LocationPermission = `${Location.PermissionStatus}`;

// A browser without the Permissions API throws, and then no position can be had either.
const statusOf = (answer: Promise<Location.LocationPermissionResponse>): Promise<LocationPermission> =>
  answer.then(
    ({ status }) => status,
    () => 'denied',
  );

export const locationPermission = (): Promise<LocationPermission> =>
  statusOf(Location.getForegroundPermissionsAsync());

export const askForLocationPermission = (): Promise<LocationPermission> =>
  statusOf(Location.requestForegroundPermissionsAsync());

// `maximumAge` is the browser's option: without it, any position it remembers would do.
const FRESH_FIX = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false, maximumAge: 0 };

/** A fresh fix. It has no timeout, and may never answer. */
export async function currentPosition(): Promise<{ lat: number; lng: number }> {
  const { coords } = await Location.getCurrentPositionAsync(FRESH_FIX);
  return { lat: coords.latitude, lng: coords.longitude };
}
