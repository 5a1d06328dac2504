/**
 * A private window answers an exceeded quota with a short write, which SQLite reports as an I/O
 * error. `navigator.storage.estimate` is of no use here: Chromium hides the real quota.
 */
export function isOutOfSpaceError(error: unknown, _byteCount: number): boolean {
  return /QuotaExceededError|disk is full|disk I\/O error/.test(String(error));
}
