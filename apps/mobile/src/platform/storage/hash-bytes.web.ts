import { bytesToHex } from '@noble/hashes/utils.js';

// This also runs in the photo worker, where Expo's modules cannot load.
export async function hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}
