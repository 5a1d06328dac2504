export const POSITION_TIMEOUT_MS = 15_000;
export const MAX_POSITION_AGE_MS = 60_000;
