import { DATE_PRECISIONS, MIN_YEAR } from '@storytelling/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useFormat, useLocale, useMessages } from '../../i18n';
import { useLiveRegion } from '../feedback/use-live-region';
import { Icon } from '../icon';
import { Row } from '../layout/flex';
import { useScrollIntoView } from '../layout/use-scroll-into-view';
import { Text } from '../text';
import { spacing } from '../theme';
import { ChoiceGroup } from './choice-group';
import { messages } from './date-field-messages';
import { readDateInput, type DateInput } from './date-input';
import { TextField } from './text-field';

/** Most dates are invalid while half typed, so an error waits for a pause. */
const ERROR_DELAY_MS = 1_200;

interface DateFieldProps {
  label: string;
  value: DateInput;
  onChange: (value: DateInput) => void;
  isRequired?: boolean;
  /** True after an attempt to save: any problem then shows at once. */
  isSubmitted?: boolean;
  onSubmitEditing?: () => void;
}

/** The app's one date field. `readDateInput(value, locale)` gives the date to save. */
export function DateField({
  label,
  value,
  onChange,
  isRequired = false,
  isSubmitted = false,
  onSubmitEditing,
}: DateFieldProps) {
  const t = useMessages(messages);
  const { locale } = useLocale();
  const { formatDate } = useFormat();
  const [viewRef, scrollIntoView] = useScrollIntoView();
  const [settledText, setSettledText] = useState(value.text);
  useEffect(() => {
    const timer = setTimeout(() => setSettledText(value.text), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value.text]);

  const reading = readDateInput(value, locale);
  const readingText = reading.date === null ? null : formatDate(reading);
  const liveRegionProps = useLiveRegion(readingText);
  const problem =
    reading.problem ?? (isRequired && isSubmitted && !readingText ? 'required' : null);
  const isProblemShown = problem !== null && (isSubmitted || settledText === value.text);

  return (
    <View ref={viewRef} style={{ gap: spacing.sm }}>
      <TextField
        label={label}
        icon={Calendar}
        value={value.text}
        // A choice that waits for more of the date stays. Otherwise the new text decides.
        onChangeText={(text) => {
          onChange({ text, precision: reading.date === null ? value.precision : null });
          scrollIntoView();
        }}
        onSubmitEditing={onSubmitEditing}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        error={isProblemShown ? t(`problem.${problem}`, { minYear: MIN_YEAR }) : null}
        hint={
          <Row {...liveRegionProps}>
            {readingText !== null && <Icon icon={CircleCheck} color="success" size={18} />}
            <Text
              variant={readingText ? 'captionStrong' : 'caption'}
              color={readingText ? 'success' : 'textMuted'}
            >
              {readingText ?? t('examples')}
            </Text>
          </Row>
        }
      />
      <ChoiceGroup
        label={t('precision')}
        isLabelHidden
        options={DATE_PRECISIONS.map((precision) => ({
          value: precision,
          label: t(`precision.${precision}`),
        }))}
        value={value.precision ?? reading.datePrecision}
        onChange={(precision) => onChange({ ...value, precision })}
      />
    </View>
  );
}
