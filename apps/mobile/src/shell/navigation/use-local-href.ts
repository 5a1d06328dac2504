import { useLocalSearchParams, usePathname, useSegments } from 'expo-router';
import { appendQuery } from './routes';

/**
 * The current path with the screen's own query. The router's global href also has the parameters
 * of its layouts, which keep those of the first URL, such as an `albumId`.
 */
export function useLocalHref(): string {
  const segments: string[] = useSegments();
  const query = Object.entries(useLocalSearchParams()).flatMap(([name, value]) =>
    typeof value === 'string' && !segments.includes(`[${name}]`) ? [[name, value] as const] : [],
  );
  return appendQuery(usePathname(), Object.fromEntries(query));
}
