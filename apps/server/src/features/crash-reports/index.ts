import { crashReportsApi, HOUR_MS } from '@storytelling/domain';
import type { Feature } from '../../feature';
import { enforceRateLimit, getClientAddress, registerEndpoint, type RateLimit } from '../../http';

const REPORTS_PER_CLIENT: RateLimit = {
  name: 'crash reports per client address',
  maxCount: 100,
  windowMs: HOUR_MS,
};

export const crashReportsFeature: Feature = {
  registerRoutes(api, services) {
    registerEndpoint(api, crashReportsApi.sendCrashReport, async ({ body, request }) => {
      await enforceRateLimit(services, REPORTS_PER_CLIENT, getClientAddress(request));
      request.log.warn({ crashReport: body }, 'App crash report');
    });
  },
};
