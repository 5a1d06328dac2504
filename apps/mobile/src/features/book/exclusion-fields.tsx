import { BOOK_CONTENT_KINDS, type BookExclusions } from '@storytelling/domain';
import type { ReactNode } from 'react';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { Checkbox, Column, ListGroup, Text } from '../../ui';
import { capitalizeText } from '../memories';
import { ExcludedEventsRow, ExcludedMemoriesRow } from './excluded-items';
import { messages } from './messages';
import { toggleValue } from './toggle-value';
import type { BookContents } from './use-book-contents';

function FieldGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Text variant="captionStrong">{label}</Text>
      <ListGroup>{children}</ListGroup>
    </Column>
  );
}

interface ExclusionFieldsProps {
  value: BookExclusions;
  chapters: BookContents['chapters'];
  onChange: (changes: Partial<BookExclusions>) => void;
}

export function ExclusionFields({ value, chapters, onChange }: ExclusionFieldsProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatDate } = useFormat();
  const { excludedKinds, excludedDecades, excludedIds } = value;
  const rowProps = { excludedIds, onChange: (ids: string[]) => onChange({ excludedIds: ids }) };
  const formatDecade = (decade: number) =>
    capitalizeText(formatDate({ date: `${decade}-01-01`, datePrecision: 'decade' }));
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('leaveOutHint')}
      </Text>
      <FieldGroup label={t('items')}>
        <ExcludedMemoriesRow {...rowProps} />
        <ExcludedEventsRow {...rowProps} />
      </FieldGroup>
      <FieldGroup label={t('kinds')}>
        {BOOK_CONTENT_KINDS.map((kind) => (
          <Checkbox
            key={kind}
            label={t(`kind.${kind}`)}
            value={!excludedKinds.includes(kind)}
            onChange={() => onChange({ excludedKinds: toggleValue(excludedKinds, kind) })}
          />
        ))}
      </FieldGroup>
      <FieldGroup label={t('chapters')}>
        {chapters.map(({ decade, memoryCount }) => (
          <Checkbox
            key={String(decade)}
            label={decade === null ? t('undated') : formatDecade(decade)}
            description={tShared('memoryCount', { count: memoryCount })}
            value={!excludedDecades.includes(decade)}
            onChange={() => onChange({ excludedDecades: toggleValue(excludedDecades, decade) })}
          />
        ))}
      </FieldGroup>
    </>
  );
}
