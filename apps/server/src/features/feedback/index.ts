import { DAY_MS, feedbackApi, toTimestamp } from '@storytelling/domain';
import type { AdminCommand, Feature } from '../../feature';
import { enforceRateLimit, registerEndpoint, type RateLimit } from '../../http';

const FEEDBACK_PER_USER: RateLimit = {
  name: 'feedback messages per user',
  maxCount: 100,
  windowMs: DAY_MS,
};

/** `JSON.stringify` leaves DEL and the C1 controls, which a terminal would interpret, unescaped. */
function formatJsonLine(row: object): string {
  return JSON.stringify(row).replace(
    /\p{Cc}/gu,
    (character) => `\\u00${character.charCodeAt(0).toString(16)}`,
  );
}

const listFeedbackCommand: AdminCommand = {
  name: 'list-feedback',
  usage: '- Print all feedback as JSON lines, oldest first.',
  async run({ database }) {
    const rows = await database.db
      .selectFrom('feedback')
      .innerJoin('appUser', 'appUser.id', 'feedback.userId')
      .select(['feedback.createdAt', 'email', 'category', 'appVersion', 'message'])
      .orderBy('feedback.createdAt')
      .execute();
    return rows.map(formatJsonLine).join('\n');
  },
};

export const feedbackFeature: Feature = {
  commands: [listFeedbackCommand],
  registerRoutes(api, services) {
    registerEndpoint(api, feedbackApi.sendFeedback, async ({ session: { user }, body }) => {
      await enforceRateLimit(services, FEEDBACK_PER_USER, user.id);
      await services.database.runAsUser(user.id, ({ db }) =>
        db
          .insertInto('feedback')
          .values({ ...body, userId: user.id, createdAt: toTimestamp(services.clock.now()) })
          .onConflict((conflict) => conflict.doNothing())
          .execute(),
      );
    });
  },
};
