import { z } from 'zod';
import { FEEDBACK_CATEGORIES } from '../entities';
import { MAX_FEEDBACK_LENGTH, MAX_NAME_LENGTH, MIN_FEEDBACK_LENGTH } from '../limits';
import { idSchema } from '../scalars';
import { countCodePoints, createRequiredTextSchema } from '../text';
import { defineEndpoint } from './endpoint';

export const feedbackSchema = z.object({
  /** Makes a retry idempotent. */
  id: idSchema.optional(),
  category: z.enum(FEEDBACK_CATEGORIES),
  message: createRequiredTextSchema(MAX_FEEDBACK_LENGTH).refine(
    (message) => countCodePoints(message) >= MIN_FEEDBACK_LENGTH,
    `Text is shorter than MIN_FEEDBACK_LENGTH (${MIN_FEEDBACK_LENGTH})`,
  ),
  appVersion: createRequiredTextSchema(MAX_NAME_LENGTH),
});
export type Feedback = z.infer<typeof feedbackSchema>;

export const feedbackApi = {
  sendFeedback: defineEndpoint({
    method: 'POST',
    path: '/feedback',
    summary: 'Send feedback to the operator',
    access: 'session',
    body: feedbackSchema,
  }),
};
