import { authApi, HOUR_MS } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import {
  enforceRateLimit,
  getClientAddress,
  ProblemError,
  registerEndpoint,
  type RateLimit,
} from '../../http';
import type { ServerServices } from '../../services';
import { consumeCode, sendCode } from './codes';
import { changeEmail } from './email-change';
import { createSession } from './sessions';

// These leave room for 30 relatives on one network, each with several codes and typing errors.
const CODES_PER_CLIENT: RateLimit = {
  name: 'codes per client address',
  maxCount: 150,
  windowMs: HOUR_MS,
};
const ATTEMPTS_PER_CLIENT: RateLimit = {
  name: 'sign-in attempts per client address',
  maxCount: 300,
  windowMs: HOUR_MS,
};
const SIGN_IN_PURPOSE = 'sign-in';
const INVALID_CODE_DETAIL = 'code is wrong, expired or already used';

const getEmailChangePurpose = (userId: string) => `email-change:${userId}`;

export function registerCodeRoutes(api: FastifyInstance, services: ServerServices): void {
  registerEndpoint(api, authApi.requestCode, async ({ body, request }) => {
    await enforceRateLimit(services, CODES_PER_CLIENT, getClientAddress(request));
    await sendCode(services, { email: body.email, purpose: SIGN_IN_PURPOSE }, body.language);
  });

  registerEndpoint(api, authApi.createSession, async ({ body, request }) => {
    await enforceRateLimit(services, ATTEMPTS_PER_CLIENT, getClientAddress(request));
    const isValid = await consumeCode(
      services,
      { email: body.email, purpose: SIGN_IN_PURPOSE },
      body.code,
    );
    if (!isValid) throw new ProblemError('invalid_code', INVALID_CODE_DETAIL);
    return createSession(services, body);
  });

  registerEndpoint(
    api,
    authApi.requestEmailChangeCode,
    async ({ session: { user }, body, request }) => {
      await enforceRateLimit(services, CODES_PER_CLIENT, getClientAddress(request));
      await sendCode(
        services,
        { email: body.email, purpose: getEmailChangePurpose(user.id) },
        user.language,
      );
    },
  );

  registerEndpoint(
    api,
    authApi.changeEmail,
    async ({ session: { user }, body: { email, code }, request }) => {
      await enforceRateLimit(services, ATTEMPTS_PER_CLIENT, getClientAddress(request));
      const isValid = await consumeCode(
        services,
        { email, purpose: getEmailChangePurpose(user.id) },
        code,
      );
      // A 401 here would tell the device that its session has expired.
      if (!isValid) throw new ProblemError('invalid_email_code', INVALID_CODE_DETAIL);
      return { user: await changeEmail(services, user, email) };
    },
  );
}
