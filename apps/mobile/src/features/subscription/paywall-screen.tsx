import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { useServices } from '../../shell';
import { Banner, Button, EditorScreen, EmptyState, useGoBack, useTheme } from '../../ui';
import { messages } from './messages';
import { PaywallIntroduction } from './paywall-introduction';
import { PhoneInstructions } from './phone-instructions';
import { PlanPicker } from './plan-picker';
import { RestoreButton } from './restore-button';
import { useAccessStatus } from './use-access-status';
import { usePlans } from './use-plans';
import { useStoreAction } from './use-store-action';

export function PaywallScreen() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { store } = useServices().entitlements;
  const status = useAccessStatus();
  const { isNarrow } = useTheme();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const action = useStoreAction(() => {
    // The user may have closed the paywall during the request.
    if (navigation.isFocused()) goBack();
  });
  const plansQuery = usePlans();
  const [planId, setPlanId] = useState<string>();
  const plans = plansQuery.offer?.plans ?? [];
  const plan = plans.find(({ id }) => id === planId) ?? plans[0];

  // A subscriber is never offered a second subscription.
  if (status.kind === 'active') {
    return (
      <EditorScreen title={t('title')} saveLabel={tShared('continue')} onSave={goBack}>
        <EmptyState illustration="album" title={t('thanksHeadline')} message={t('status.active')} />
      </EditorScreen>
    );
  }
  const canPurchase = plan !== undefined && !action.isAwaitingPurchase;
  const hasFooter = !isNarrow || canPurchase || action.notice !== undefined;
  const restoreButton = <RestoreButton action={action} variant={store ? 'text' : 'secondary'} />;
  return (
    <EditorScreen
      title={t('title')}
      footer={
        hasFooter && (
          <>
            {action.notice !== undefined && <Banner message={action.notice} />}
            {canPurchase && (
              <Button
                label={t('subscribe')}
                {...action.getButtonState('purchase')}
                onPress={() => action.run({ kind: 'purchase', plan })}
              />
            )}
            {!isNarrow && restoreButton}
          </>
        )
      }
    >
      <PaywallIntroduction />
      {store ? (
        <PlanPicker
          {...plansQuery}
          store={store}
          selectedPlan={plan}
          onSelect={setPlanId}
          onManage={() => action.run({ kind: 'manage' })}
        />
      ) : (
        <PhoneInstructions />
      )}
      {isNarrow && restoreButton}
    </EditorScreen>
  );
}
