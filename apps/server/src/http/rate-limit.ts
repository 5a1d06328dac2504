import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS, SECOND_MS, toTimestamp } from '@storytelling/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { defineStatement } from '../database';
import { computeKeyedHash } from '../keyed-hash';
import type { ServerServices } from '../services';
import { ProblemError } from './problem';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const countHitStatement = defineStatement<{ hitCount: number; expiresAt: string }>(`
  INSERT INTO rate_limit AS stored (key_hash, hit_count, expires_at) VALUES ($1, 1, $3)
  ON CONFLICT (key_hash) DO UPDATE SET
    hit_count = CASE WHEN stored.expires_at > $2 THEN stored.hit_count + 1 ELSE 1 END,
    expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
  RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"
`);

export function createRateLimitError(
  { name, maxCount, windowMs }: RateLimit,
  retryAfterMs: number,
): ProblemError {
  return new ProblemError(
    'rate_limited',
    `Limit exceeded: ${maxCount} ${name} in ${windowMs / SECOND_MS} s`,
    {
      'retry-after': Math.ceil(retryAfterMs / SECOND_MS),
    },
  );
}

/** Counts one hit for `key` in PostgreSQL, across instances, and rejects past the limit. */
export async function enforceRateLimit(
  { config, clock, database }: ServerServices,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const nowMs = clock.now();
  const keyHash = computeKeyedHash(config, 'rate-limit', limit.name, key);
  const [counter] = await database.execute(countHitStatement, [
    keyHash,
    toTimestamp(nowMs),
    toTimestamp(nowMs + limit.windowMs),
  ]);
  if (counter && counter.hitCount > limit.maxCount)
    throw createRateLimitError(limit, Date.parse(counter.expiresAt) - nowMs);
}

/** The client's address behind TRUSTED_PROXIES. An IPv6 client counts as its /64 network. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Limits all requests per client address. It counts in memory, so each instance counts alone. */
export async function registerRequestLimit(
  api: FastifyInstance,
  { config }: ServerServices,
): Promise<void> {
  const limit: RateLimit = {
    name: 'requests per client address',
    maxCount: config.MAX_REQUESTS_PER_MINUTE,
    windowMs: MINUTE_MS,
  };
  await api.register(rateLimit, { global: false });
  const countRequest = api.createRateLimit({ max: limit.maxCount, timeWindow: limit.windowMs });
  api.addHook('onRequest', async (request) => {
    const counter = await countRequest(request);
    if (!counter.isAllowed && counter.isExceeded) throw createRateLimitError(limit, counter.ttl);
  });
}
