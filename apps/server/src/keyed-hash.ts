import { createHmac } from 'node:crypto';
import type { Config } from './config';

/** HMAC-SHA-256 of `values` under SIGNING_SECRET. `purpose` separates the secret's uses. */
export function computeKeyedHash(
  { SIGNING_SECRET }: Config,
  purpose: string,
  ...values: (string | number)[]
): Buffer {
  return createHmac('sha256', SIGNING_SECRET)
    .update(JSON.stringify([purpose, ...values]))
    .digest();
}
