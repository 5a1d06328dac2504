import { joinDetails } from '@storytelling/domain';
import { listTreeEvents, type FamilyTree, type TreeIndividual } from '@storytelling/domain/gedcom';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { useFormat, useLocale, useMessages } from '../../i18n';
import {
  Button,
  CATEGORY_ICONS,
  Column,
  DateField,
  EmptyState,
  FieldError,
  IconCircle,
  ListGroup,
  ListRow,
  Screen,
  SelectionMark,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { capitalizeText } from '../memories';
import { formatDateText } from './event-text';
import { messages } from './messages';
import { useEventReview, type EventChoice, type EventOffer } from './use-event-review';

interface OfferRowProps {
  offer: EventOffer;
  isSubmitted: boolean;
  onChange: (changes: Partial<EventChoice>) => void;
}

function OfferRow({ offer, isSubmitted, onChange }: OfferRowProps) {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  const { locale } = useLocale();
  const { isNarrow } = useTheme();
  const { event, title, status, isSelected, dateInput } = offer;
  if (status === 'imported') {
    const leading = !isNarrow && <IconCircle icon={Check} tone="success" />;
    return <ListRow title={title} description={t('alreadyImported')} leading={leading} />;
  }
  const isUndated = event.date === null;
  const dateLine = joinDetails(
    isUndated ? t('needsDate') : capitalizeText(formatDate(event)),
    (isUndated || event.isApproximate) &&
      event.dateText &&
      t('quotedDate', { text: formatDateText(t, event.dateText, locale) }),
  );
  const lines = [dateLine, event.place, status === 'similar' && t('similarEvent')];
  return (
    <>
      <ListRow
        role="checkbox"
        isChecked={isSelected}
        title={title}
        description={lines.filter(Boolean).join('\n')}
        leading={!isNarrow && <IconCircle icon={CATEGORY_ICONS[event.category]} />}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={() => onChange({ isSelected: !isSelected })}
      />
      {isSelected && isUndated && (
        <Column style={{ padding: spacing.lg, paddingTop: spacing.xs }}>
          <DateField
            label={t('dateLabel')}
            value={dateInput}
            onChange={(value) => onChange({ dateInput: value })}
            isRequired
            isSubmitted={isSubmitted}
          />
        </Column>
      )}
    </>
  );
}

interface EventReviewProps {
  tree: FamilyTree;
  subject: TreeIndividual;
  onBack: () => void;
}

export function EventReview({ tree, subject, onBack }: EventReviewProps) {
  const t = useMessages(messages);
  const events = useMemo(() => listTreeEvents(tree, subject.xref), [tree, subject]);
  const { offers, selectedCount, save, error, updateChoice } = useEventReview(events);
  const title = subject.name ?? t('unnamed');
  if (offers.length === 0) {
    return (
      <Screen title={title} onBack={onBack}>
        <EmptyState illustration="timeline" title={t('noEventsTitle')}>
          <Button label={t('chooseAnother')} onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={t('add', { count: selectedCount })}
            isDisabled={selectedCount === 0}
            isBusy={save.isPending}
            onPress={save.run}
          />
        </>
      }
    >
      <Text color="textMuted">{t('reviewHint')}</Text>
      <ListGroup>
        {offers.map((offer) => (
          <OfferRow
            key={offer.event.importKey}
            offer={offer}
            isSubmitted={save.isSubmitted}
            onChange={(changes) => updateChoice(offer.event, changes)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
