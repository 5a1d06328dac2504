import { TRIAL_DAYS } from './limits';
import type { Operation } from './mutations';
import { DAY_MS } from './time';

export interface AccessPeriod {
  trialStartedAt: string;
  entitlementActiveUntil: string | null;
}

export function getTrialDaysLeft({ trialStartedAt }: AccessPeriod, nowMs: number): number {
  const remainingMs = Date.parse(trialStartedAt) + TRIAL_DAYS * DAY_MS - nowMs;
  return Math.max(0, Math.ceil(remainingMs / DAY_MS));
}

export function hasActiveEntitlement(
  { entitlementActiveUntil }: AccessPeriod,
  nowMs: number,
): boolean {
  return entitlementActiveUntil !== null && nowMs < Date.parse(entitlementActiveUntil);
}

export function hasWriteAccess(user: AccessPeriod, nowMs: number): boolean {
  return getTrialDaysLeft(user, nowMs) > 0 || hasActiveEntitlement(user, nowMs);
}

export function requiresWriteAccess(operation: Operation): boolean {
  return operation === 'create' || operation === 'update';
}
