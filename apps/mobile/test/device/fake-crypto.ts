import { createHash, webcrypto } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes);

export const getSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
