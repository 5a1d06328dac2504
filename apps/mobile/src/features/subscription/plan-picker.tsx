import type { StoreName } from '@storytelling/domain';
import { Linking } from 'react-native';
import { sharedMessages, useDescribeError, useMessages, type Translate } from '../../i18n';
import { StoreError, type Plan } from '../../platform/purchases';
import { useAction } from '../../shell';
import {
  Banner,
  Button,
  Column,
  createStyles,
  radii,
  Row,
  SelectionMark,
  Skeleton,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { messages } from './messages';
import type { usePlans } from './use-plans';

const PLAN_OPTION_HEIGHT = 60;

function formatPrice(t: Translate<typeof messages>, { period, displayPrice }: Plan): string {
  return t(`price.${period.unit}`, { count: period.count, price: displayPrice });
}

function PlanOption(props: { plan: Plan; isSelected: boolean; onPress: () => void }) {
  const { plan, isSelected, onPress } = props;
  const t = useMessages(messages);
  const styles = useStyles();
  const name = t(`plan.${plan.period.unit}`, { count: plan.period.count });
  const price = formatPrice(t, plan);
  return (
    <Touchable
      role="radio"
      label={`${name}, ${price}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <SelectionMark shape="circle" isSelected={isSelected} />
      <Row isFlexible isWrapping justify="space-between">
        <Text>{name}</Text>
        <Text variant="label">{price}</Text>
      </Row>
    </Touchable>
  );
}

function LegalLink({ label, url }: { label: string; url: string }) {
  const openLink = useAction(() => Linking.openURL(url), { hasErrorToast: true });
  return <Button label={label} variant="text" isCompact onPress={openLink.run} />;
}

interface PlanPickerProps extends ReturnType<typeof usePlans> {
  store: StoreName;
  selectedPlan: Plan | undefined;
  onSelect: (planId: string) => void;
  onManage: () => void;
}

export function PlanPicker({
  store,
  offer,
  error,
  refetch,
  selectedPlan,
  onSelect,
  onManage,
}: PlanPickerProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const describeError = useDescribeError();
  if (!offer && error) {
    return (
      <Banner
        message={error instanceof StoreError ? t('storeFailed') : describeError(error)}
        action={{ label: tShared('retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!offer) {
    return (
      <Column gap="sm" accessible role="progressbar" aria-label={tShared('loading')}>
        <Skeleton height={PLAN_OPTION_HEIGHT} />
        <Skeleton height={PLAN_OPTION_HEIGHT} />
      </Column>
    );
  }
  if (offer.suspendedStore) {
    return (
      <Banner
        message={t(`suspended.${offer.suspendedStore}`)}
        action={
          offer.suspendedStore === store ? { label: t('manage'), onPress: onManage } : undefined
        }
      />
    );
  }
  if (!selectedPlan) return <Banner message={t('noPlans')} />;
  return (
    <Column gap="md">
      <Column gap="sm" role="radiogroup" aria-label={t('choosePlan')}>
        {offer.plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </Column>
      <Text variant="small" color="textMuted">
        {t(`terms.${store}`, { price: formatPrice(t, selectedPlan) })}
      </Text>
      {offer.termsUrl !== null && offer.privacyUrl !== null && (
        <Row isWrapping justify="center" gap="none">
          <LegalLink label={t('termsLink')} url={offer.termsUrl} />
          <LegalLink label={t('privacyLink')} url={offer.privacyUrl} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
