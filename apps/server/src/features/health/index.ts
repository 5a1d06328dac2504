import { defineEndpoint } from '@storytelling/domain';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { ProblemError, registerEndpoint } from '../../http';

const getHealth = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can serve every route',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

export const healthFeature: Feature = {
  registerRoutes(api, { database }) {
    registerEndpoint(api, getHealth, async () => {
      await database.pool.query('SELECT').catch(() => {
        throw new ProblemError('unavailable', 'The database is unreachable');
      });
      return { status: 'ok' } as const;
    });
  },
};
