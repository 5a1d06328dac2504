import { TRIAL_DAYS, type Entitlement } from '@storytelling/domain';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useFormat, useMessages } from '../../i18n';
import { routes, useServices } from '../../shell';
import {
  Banner,
  Button,
  Card,
  Column,
  IconCircle,
  ProgressBar,
  Row,
  Text,
  useTheme,
} from '../../ui';
import { messages } from './messages';
import { RestoreButton } from './restore-button';
import { useAccessStatus, useEntitlementQuery } from './use-access-status';
import { useStoreAction } from './use-store-action';

interface StatusSummaryProps {
  status: ReturnType<typeof useAccessStatus>;
  subscription: Entitlement['subscription'];
}

function StatusSummary({ status, subscription }: StatusSummaryProps) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const { formatTimestamp } = useFormat();
  const isActive = status.kind === 'active';

  function describeStatus(): string {
    if (status.kind === 'trial') return t('daysLeft', { count: status.daysLeft });
    if (status.kind !== 'active') return t('subscribeToAdd');
    return subscription?.willRenew
      ? t('renewsOn', { date: formatTimestamp(subscription.activeUntil) })
      : t('activeUntil', { date: formatTimestamp(status.activeUntil) });
  }

  return (
    <>
      <Row gap="md">
        {!isNarrow && (
          <IconCircle
            icon={isActive ? BadgeCheck : Hourglass}
            tone={isActive ? 'success' : 'accent'}
          />
        )}
        <Column gap="none" isFlexible>
          <Text variant="label">{t(`status.${status.kind}`)}</Text>
          <Text variant="caption" color="textMuted">
            {describeStatus()}
          </Text>
        </Column>
      </Row>
      {status.kind === 'trial' && (
        <ProgressBar label={describeStatus()} fraction={status.daysLeft / TRIAL_DAYS} />
      )}
    </>
  );
}

export function SubscriptionSection() {
  const t = useMessages(messages);
  const { store } = useServices().entitlements;
  const status = useAccessStatus();
  const subscription = useEntitlementQuery().data?.subscription ?? null;
  const action = useStoreAction();
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>
        {t('title')}
      </Text>
      <Card>
        <Column>
          <StatusSummary status={status} subscription={subscription} />
          {subscription && subscription.store !== store && (
            <Text variant="caption" color="textMuted">
              {t(`managedIn.${subscription.store}`)}
            </Text>
          )}
          {action.notice !== undefined && <Banner message={action.notice} />}
          <Column gap="xs">
            {status.kind !== 'active' && (
              <Button label={t('subscribe')} onPress={() => router.push(routes.paywall)} />
            )}
            {subscription?.store === store && (
              <Button
                label={t('manage')}
                variant="secondary"
                {...action.getButtonState('manage')}
                onPress={() => action.run({ kind: 'manage' })}
              />
            )}
            <RestoreButton action={action} />
          </Column>
        </Column>
      </Card>
    </Column>
  );
}
