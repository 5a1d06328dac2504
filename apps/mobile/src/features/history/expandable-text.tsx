import { useState } from 'react';
import { useMessages } from '../../i18n';
import { Button, Column, spacing, Text } from '../../ui';
import { messages } from './messages';

const MAX_UNFOLDED_LENGTH = 500;
const FOLDED_LINE_COUNT = 6;

/** The family's own words, selectable, and folded while they are long. */
export function ExpandableText({ text }: { text: string }) {
  const t = useMessages(messages);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNFOLDED_LENGTH;
  return (
    <Column gap="none" align="flex-start">
      <Text
        variant="story"
        selectable
        numberOfLines={isLong && !isExpanded ? FOLDED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Button
          label={t(isExpanded ? 'showLess' : 'showAll')}
          variant="text"
          isCompact
          style={{ marginLeft: -spacing.sm, paddingHorizontal: spacing.sm }}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
