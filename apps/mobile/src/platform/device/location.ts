import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import type { LocationService } from '../types';
import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS } from './location-limits';

async function findPosition() {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync());
  return { latitude: coords.latitude, longitude: coords.longitude };
}

export const location: LocationService = {
  getCurrentPosition: () =>
    new Promise((resolve) => {
      // expo-location has no timeout, and rejects while location services are off.
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      void findPosition()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
