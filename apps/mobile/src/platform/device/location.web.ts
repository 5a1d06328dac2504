import type { LocationService } from '../types';
import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS } from './location-limits';

export const location: LocationService = {
  getCurrentPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        () => resolve(null),
        { timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
      ),
    ),
};
