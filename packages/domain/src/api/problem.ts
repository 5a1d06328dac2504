import { z } from 'zod';

/** Every stable error `code` of the API, with its HTTP status. */
export const PROBLEM_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  entitlement_required: 402,
  forbidden: 403,
  invalid_signature: 403,
  url_expired: 403,
  not_found: 404,
  story_not_found: 404,
  conflict: 409,
  email_in_use: 409,
  purchase_in_use: 409,
  recipient_unsubscribed: 409,
  item_removed: 410,
  invite_invalid: 410,
  link_invalid: 410,
  request_too_large: 413,
  storage_limit_exceeded: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  invalid: 422,
  invalid_email_code: 422,
  checksum_mismatch: 422,
  limit_exceeded: 422,
  story_limit_exceeded: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  storage_full: 507,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUSES;

/** RFC 9457 problem details. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;
