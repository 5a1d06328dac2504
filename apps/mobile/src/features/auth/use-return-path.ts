import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { defineDevicePreference } from '../../shell';

const returnPathSchema = z.string().regex(/^\/\w/).nullable().catch(null);
const useStoredPath = defineDevicePreference('requestedPath', returnPathSchema);

/**
 * The in-app path to open after sign-in. The stored copy survives a restart, and the URL's `next`
 * a reload before the database has opened.
 */
export function useReturnPath() {
  const urlPath = returnPathSchema.parse(useLocalSearchParams().next);
  const [storedPath, setStoredPath] = useStoredPath();
  useEffect(() => {
    if (urlPath !== null) setStoredPath(urlPath);
  }, [urlPath, setStoredPath]);
  return { returnPath: urlPath ?? storedPath, clearReturnPath: () => setStoredPath(null) };
}
