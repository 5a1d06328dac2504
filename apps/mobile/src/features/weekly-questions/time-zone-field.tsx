import { QUESTION_SEND_HOUR, weeklyQuestionsApi } from '@storytelling/domain';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useLocale, useMessages } from '../../i18n';
import { useEndpointQuery } from '../../shell';
import {
  Column,
  Dialog,
  ErrorState,
  getContentColumnStyle,
  ListGroup,
  ListRow,
  LoadingState,
  Text,
  TextField,
  useTheme,
} from '../../ui';
import { List } from '../../ui/layout/list';
import { getCityName, searchTimeZones } from './city-name';
import { messages } from './messages';
import { useScheduleText } from './use-schedule-text';

function TimeZoneList({ onSelect }: { onSelect: (timeZone: string) => void }) {
  const t = useMessages(messages);
  const { language } = useLocale();
  const { formatCurrentTime } = useScheduleText();
  const { isNarrow } = useTheme();
  const [searchText, setSearchText] = useState('');
  const { data, error, refetch } = useEndpointQuery(weeklyQuestionsApi.listTimeZones, {});
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  const matches = searchTimeZones(data.timeZones, searchText, language);
  return (
    <>
      <Column style={getContentColumnStyle()}>
        <TextField
          label={t('searchTimeZones')}
          icon={Search}
          autoFocus
          autoCorrect={false}
          value={searchText}
          hint={matches.length === 0 ? t('noTimeZones') : undefined}
          onChangeText={setSearchText}
        />
      </Column>
      <List
        data={matches}
        extraData={isNarrow}
        gap={0}
        keyExtractor={(timeZone) => timeZone}
        renderItem={({ item }) => (
          <ListRow
            title={getCityName(item, language)}
            description={isNarrow ? formatCurrentTime(item) : undefined}
            trailing={!isNarrow && <Text color="textMuted">{formatCurrentTime(item)}</Text>}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </>
  );
}

export function TimeZoneField({
  value,
  onChange,
}: {
  value: string;
  onChange: (timeZone: string) => void;
}) {
  const t = useMessages(messages);
  const { language } = useLocale();
  const time = useScheduleText().formatCurrentTime(value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="sm" role="group" aria-label={t('timeZone')}>
      <Text variant="captionStrong">{t('timeZone')}</Text>
      <ListGroup>
        <ListRow
          icon={Globe}
          title={getCityName(value, language)}
          description={t('timeZoneHint', { time, hour: QUESTION_SEND_HOUR })}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Dialog
        isOpen={isOpen}
        isScrollable={false}
        title={t('timeZone')}
        onClose={() => setIsOpen(false)}
      >
        <TimeZoneList
          onSelect={(timeZone) => {
            onChange(timeZone);
            setIsOpen(false);
          }}
        />
      </Dialog>
    </Column>
  );
}
