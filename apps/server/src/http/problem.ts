import { STATUS_CODES } from 'node:http';
import { PROBLEM_STATUSES, type Problem, type ProblemCode } from '@storytelling/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError, SQLSTATES } from '../database';

/** A validation error has one message for each invalid value. */
const MAX_DETAIL_LENGTH = 1_000;
const STORAGE_FULL_CODES = [SQLSTATES.diskFull, 'ENOSPC', 'EDQUOT'];
const CONNECTION_FAILURE_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];

/** Thrown by a route to answer with problem details. `detail` never holds users' text. */
export class ProblemError extends Error {
  override name = 'ProblemError';

  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(detail);
  }
}

/** The same answer for a story that does not exist and for a caller who is not its member. */
export function createStoryNotFoundError(): ProblemError {
  return new ProblemError('story_not_found', 'Story not found');
}

function toProblemError(error: FastifyError | ProblemError, request: FastifyRequest): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error.validationContext === 'params') return new ProblemError('not_found', error.message);
  if (error.validation) return new ProblemError('invalid', error.message);
  if (error.code === SQLSTATES.insufficientPrivilege) {
    return new ProblemError('forbidden', 'The role of the caller does not allow this request');
  }
  if (error.code === SQLSTATES.foreignKeyViolation) {
    request.log.warn({ err: error }, 'Request lost a race with a deletion');
    return new ProblemError('conflict', 'The account or an item was deleted during the request');
  }
  if (error.statusCode === 413) {
    return new ProblemError(
      'request_too_large',
      `Request body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode === 415)
    return new ProblemError('unsupported_media_type', 'Content-Type must be application/json');
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new ProblemError('malformed_request', error.message);
  request.log.error({ err: error }, 'Request failed');
  if (STORAGE_FULL_CODES.includes(error.code)) {
    return new ProblemError('storage_full', 'The server has no space left. Nothing was stored.');
  }
  if (CONNECTION_FAILURE_CODES.includes(error.code) || isTransientDatabaseError(error)) {
    return new ProblemError(
      'unavailable',
      'A service that this request needs is unavailable. Retry it.',
    );
  }
  return new ProblemError('internal_error', `Request ${request.id} failed`);
}

export function sendProblem(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, headers } = toProblemError(error, request);
  const status = PROBLEM_STATUSES[code];
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message.slice(0, MAX_DETAIL_LENGTH),
  };
  reply
    .code(status)
    .headers(headers)
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}
