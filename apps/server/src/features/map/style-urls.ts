import type { Config } from '../../config';

const OPEN_FREE_MAP_STYLE_URLS = {
  light: 'https://tiles.openfreemap.org/styles/liberty',
  dark: 'https://tiles.openfreemap.org/styles/dark',
};

/** Returns the street map styles, or null if only the bundled basemap is to be used. */
export function getStyleUrls({ MAP_STYLE_URL, MAP_DARK_STYLE_URL }: Config) {
  if (MAP_STYLE_URL === 'bundled') return null;
  return {
    light: MAP_STYLE_URL ?? OPEN_FREE_MAP_STYLE_URLS.light,
    dark: MAP_DARK_STYLE_URL ?? MAP_STYLE_URL ?? OPEN_FREE_MAP_STYLE_URLS.dark,
  };
}

/** The origins that the web app's Content Security Policy must allow for the street map. */
export function listMapOrigins(config: Config): string[] {
  const styleUrls: string[] = Object.values(getStyleUrls(config) ?? {});
  return [...new Set(styleUrls.map((url) => new URL(url).origin))];
}
