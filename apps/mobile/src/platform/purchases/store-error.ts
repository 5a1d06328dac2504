/** The device's store is unavailable or refused a request. */
export class StoreError extends Error {
  override name = 'StoreError';
}
