import { DAY_MS, MINUTE_MS, SECOND_MS } from '@storytelling/domain';
import fc from 'fast-check';

export const DEVICE_COUNT = 3;
const STEP_COUNT = 100;

/** Selects a row or a request, modulo the number that exist when the step runs. */
const index = fc.nat(99);
const fault = fc.constantFrom(
  'dropRequest',
  'loseResponse',
  'delayResponse',
  'duplicate',
  'duplicateLater',
  'serverError',
);

function defineStep(weight: number, type: string, parameters = {}) {
  const deviceIndex = fc.nat(DEVICE_COUNT - 1);
  return {
    weight,
    arbitrary: fc.record(
      { type: fc.constant(type), deviceIndex, ...parameters },
      { noNullPrototype: true },
    ),
  };
}

const step = fc.oneof(
  defineStep(4, 'createMemory'),
  defineStep(3, 'createPhoto'),
  defineStep(3, 'createEvent'),
  defineStep(9, 'editText', { index, isTitle: fc.boolean() }),
  defineStep(4, 'toggleLink', { index }),
  defineStep(3, 'deleteItem', { index }),
  defineStep(3, 'undoDeletion'),
  defineStep(16, 'deliverRequests', { index, count: fc.integer({ min: 1, max: 5 }) }),
  defineStep(14, 'injectFault', { index, fault }),
  defineStep(2, 'deliverLateRequest', { index }),
  defineStep(7, 'synchronize'),
  defineStep(4, 'advanceTime', {
    durationMs: fc.constantFrom(SECOND_MS, 5 * SECOND_MS, 16 * SECOND_MS, 3 * MINUTE_MS),
  }),
  defineStep(2, 'restart'),
  defineStep(3, 'scheduleCrash', { statementCount: fc.nat(12) }),
  defineStep(2, 'skewClock', { offsetMs: fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }) }),
  defineStep(3, 'changeRole', {
    role: fc.constantFrom('editor', 'editor', 'contributor', 'viewer', null),
  }),
  defineStep(1, 'expireSession'),
  defineStep(4, 'renewSession'),
  defineStep(1, 'endTrial'),
  defineStep(3, 'purchaseAccess'),
  defineStep(1, 'overlapWrites'),
);

export const stepsArbitrary = fc.array(step, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
