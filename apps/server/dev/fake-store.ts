import { API_PREFIX, DAY_MS, toTimestamp, TRIAL_DAYS } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import type { Store } from '../src/adapters/stores';
import { registerAccessControl } from '../src/features/auth';
import { registerEndpoint } from '../src/http';
import type { ServerServices } from '../src/services';

/** Accepts the tokens of the app's fake store: `fake:<accountId>:<activeUntilMs>`. */
const fakeStore: Store = {
  readPurchaseId: (token) => Promise.resolve(token),
  readNotification: () => Promise.resolve(null),
  fetchSubscription(token) {
    const [, accountId, activeUntilMs] = /^fake:([\w-]+):(\d{13})$/.exec(token) ?? [];
    return Promise.resolve(
      accountId ? { accountId, activeUntilMs: Number(activeUntilMs), willRenew: false } : null,
    );
  },
};

/** Puts the fake store in place of the real ones, and adds the route that clears access. */
export function installFakeStore(app: FastifyInstance, services: ServerServices): void {
  services.storeLoaders = { googlePlay: () => Promise.resolve(fakeStore) };

  const clearAccess = (userId: string) =>
    services.database.runAsSystem(async ({ db }) => {
      const trialStartedAt = toTimestamp(services.clock.now() - (TRIAL_DAYS + 1) * DAY_MS);
      await db.deleteFrom('purchase').where('userId', '=', userId).execute();
      await db.deleteFrom('accessGrant').where('userId', '=', userId).execute();
      await db.updateTable('appUser').set({ trialStartedAt }).where('id', '=', userId).execute();
    });

  app.register(
    (api, _options, done) => {
      registerAccessControl(api, services);
      registerEndpoint(
        api,
        {
          method: 'DELETE',
          path: '/fake-store/access',
          summary: "End the user's trial, and delete their purchases and grant",
          access: 'session',
        },
        ({ session }) => clearAccess(session.user.id),
      );
      done();
    },
    { prefix: API_PREFIX },
  );
}
