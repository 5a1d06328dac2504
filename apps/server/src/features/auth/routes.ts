import { authApi, HOUR_MS } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { enforceRateLimit, registerEndpoint, type RateLimit } from '../../http';
import type { ServerServices } from '../../services';
import { consumeCode, sendCode } from './codes';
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

export function registerAuthRoutes(api: FastifyInstance, services: ServerServices): void {
  registerEndpoint(api, authApi.requestCode, async ({ body, request }) => {
    await enforceRateLimit(services, CODES_PER_CLIENT, request.ip);
    await sendCode(services, { email: body.email, purpose: SIGN_IN_PURPOSE }, body.language);
  });

  registerEndpoint(api, authApi.createSession, async ({ body, request }) => {
    await enforceRateLimit(services, ATTEMPTS_PER_CLIENT, request.ip);
    await consumeCode(services, { email: body.email, purpose: SIGN_IN_PURPOSE }, body.code);
    return createSession(services, body);
  });

  registerEndpoint(api, authApi.deleteCurrentSession, async ({ session }) => {
    await services.database.db.deleteFrom('session').where('id', '=', session.id).execute();
  });
}
