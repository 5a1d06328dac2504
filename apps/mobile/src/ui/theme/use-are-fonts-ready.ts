import { useFonts } from 'expo-font';
import { FONT_ASSETS } from './font-assets';

/** Loads the fonts. After a failure the system's fonts are used. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
