// A user agent also names the browsers and systems that it imitates, so the order matters.
const BROWSER_PATTERNS = {
  Edge: /Edg/,
  Opera: /OPR/,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEM_PATTERNS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  ChromeOS: /CrOS/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Linux: /Linux/,
};

function matchUserAgent(patterns: Record<string, RegExp>): string | undefined {
  return Object.entries(patterns).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];
}

/** Only Expo's development server needs the setting: the API server serves the exported app. */
export function getServerUrl(): string {
  return new URL(process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin).origin;
}

export function getDeviceName(): string {
  const names = [BROWSER_PATTERNS, SYSTEM_PATTERNS].map(matchUserAgent);
  return names.filter(Boolean).join(' · ') || 'Web';
}
