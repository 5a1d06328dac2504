import { createHash } from 'node:crypto';
import type { Config } from '../../config';
import { computeKeyedHash } from '../../keyed-hash';

/**
 * Only the token's hash is stored. Deriving the token lets a queued e-mail and the asker's own
 * list show it again. It is hexadecimal, since messengers read `_` and `-` as formatting.
 */
export function deriveLinkToken(config: Config, linkId: string): string {
  return computeKeyedHash(config, 'answer-link', linkId).toString('hex', 0, 24);
}

export function hashLinkToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function formatLinkUrl({ PUBLIC_URL }: Config, token: string): string {
  return `${PUBLIC_URL}/answer/${token}`;
}

/** Returns null if SIGNING_SECRET has changed since the link was created. The link stays valid. */
export function findLinkUrl(
  config: Config,
  link: { id: string; tokenHash: Buffer },
): string | null {
  const token = deriveLinkToken(config, link.id);
  return hashLinkToken(token).equals(link.tokenHash) ? formatLinkUrl(config, token) : null;
}
