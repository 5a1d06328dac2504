import { selectFeedAuthors, type FeedAuthor } from '@storytelling/client';
import { MEMORY_TYPES, type MemoryType } from '@storytelling/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { useMessages } from '../../../i18n';
import { useStory, useMemberName } from '../../../shell';
import { Chip, ChipRow } from '../../../ui';
import { messages } from '../messages';

interface FilterProps<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export const TypeChips = memo(function TypeChips({ value, onChange }: FilterProps<MemoryType>) {
  const t = useMessages(messages);
  return (
    <ChipRow label={t('typeFilter')}>
      <Chip label={t('allTypes')} isSelected={value === null} onPress={() => onChange(null)} />
      {MEMORY_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`filter.${type}`)}
          isSelected={value === type}
          onPress={() => onChange(value === type ? null : type)}
        />
      ))}
    </ChipRow>
  );
});

function AuthorChip({ author, value, onChange }: FilterProps<string> & { author: FeedAuthor }) {
  const isSelected = value === author.key;
  return (
    <Chip
      label={useMemberName(author.authorId, author.creditName)}
      icon={UserRound}
      isSelected={isSelected}
      onPress={() => onChange(isSelected ? null : author.key)}
    />
  );
}

export const AuthorChips = memo(function AuthorChips({ value, onChange }: FilterProps<string>) {
  const t = useMessages(messages);
  const authors = useStory(selectFeedAuthors);
  if (authors.length < 2 && value === null) return null;
  return (
    <ChipRow label={t('authorFilter')}>
      <Chip label={t('allAuthors')} isSelected={value === null} onPress={() => onChange(null)} />
      {authors.map((author) => (
        <AuthorChip key={author.key} author={author} value={value} onChange={onChange} />
      ))}
    </ChipRow>
  );
});
