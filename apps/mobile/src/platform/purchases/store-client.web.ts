import type { StoreClient } from './types';

/** A browser has no store. */
export const storeClient: StoreClient | null = null;
