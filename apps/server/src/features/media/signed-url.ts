import { timingSafeEqual } from 'node:crypto';
import {
  API_PREFIX,
  formatEndpointPath,
  MINUTE_MS,
  SIGNED_URL_TTL_MINUTES,
  type Endpoint,
  type PathParams,
} from '@storytelling/domain';
import { z } from 'zod';
import { defineStatement } from '../../database';
import { ProblemError } from '../../http';
import { computeKeyedHash } from '../../keyed-hash';
import type { ServerServices } from '../../services';

/** The `query` of a signed endpoint. A missing or malformed value fails as an invalid signature. */
export const signedQuerySchema = z.object({
  userId: z.string().default(''),
  sessionId: z.string().optional(),
  expires: z.string().default(''),
  signature: z.string().default(''),
});

const selectSessionStatement = defineStatement<object>('SELECT FROM session WHERE id = $1');

type SignedQuery = z.infer<typeof signedQuerySchema>;
type SigningServices = Pick<ServerServices, 'config' | 'clock'>;

function computeSignature(
  { config }: SigningServices,
  endpoint: Endpoint,
  params: PathParams,
  { userId, sessionId = '', expires }: Omit<SignedQuery, 'signature'>,
): string {
  const path = formatEndpointPath(endpoint, { params });
  const values = [endpoint.method, path, userId, sessionId, expires];
  return computeKeyedHash(config, 'signed-url', ...values).toString('base64url');
}

/** Signs the method, every path parameter, the claims and the expiry. */
export function createSignedUrl(
  services: SigningServices,
  endpoint: Endpoint,
  {
    params,
    userId,
    sessionId,
    ttlMs = SIGNED_URL_TTL_MINUTES * MINUTE_MS,
  }: { params: PathParams; userId: string; sessionId?: string; ttlMs?: number },
): string {
  const claims = {
    userId,
    ...(sessionId && { sessionId }),
    expires: String(Math.floor(services.clock.now() + ttlMs)),
  };
  const signature = computeSignature(services, endpoint, params, claims);
  const path = formatEndpointPath(endpoint, { params, query: { ...claims, signature } });
  return `${services.config.PUBLIC_URL}${API_PREFIX}${path}`;
}

/** Returns the id of the user that the URL was issued to. The caller checks their current access. */
export function verifySignedUrl(
  services: SigningServices,
  endpoint: Endpoint,
  { params, query }: { params: PathParams; query: SignedQuery },
): string {
  const expected = Buffer.from(computeSignature(services, endpoint, params, query));
  const actual = Buffer.from(query.signature);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ProblemError('invalid_signature', 'signature does not match the URL and method');
  }
  if (services.clock.now() >= Number(query.expires)) {
    throw new ProblemError('url_expired', 'The signed URL has expired');
  }
  return query.userId;
}

/** As `verifySignedUrl`, for a URL that was signed with a `sessionId` and ends with that session. */
export async function verifyDownloadUrl(
  services: ServerServices,
  endpoint: Endpoint,
  request: { params: PathParams; query: SignedQuery },
): Promise<string> {
  const userId = verifySignedUrl(services, endpoint, request);
  const sessions = await services.database.execute(selectSessionStatement, [
    request.query.sessionId,
  ]);
  if (sessions.length === 0)
    throw new ProblemError('url_expired', 'The session of the signed URL has ended');
  return userId;
}
