import { joinDetails, type Memory, type StoryEvent } from '@storytelling/domain';
import { sharedMessages, useMessages } from '../../../i18n';
import { SyncBadge, useIsNew, useMemberName } from '../../../shell';
import { Avatar, Badge, Column, Row, Text, useTheme } from '../../../ui';
import { messages } from '../messages';

interface StatusBadgesProps {
  item: Memory | StoryEvent;
  nestedItems?: readonly Memory[];
}

export function StatusBadges({ item, nestedItems }: StatusBadgesProps) {
  const tShared = useMessages(sharedMessages);
  return (
    <>
      {useIsNew(item) && <Badge label={tShared('new')} />}
      <SyncBadge itemId={item.id} nestedItems={nestedItems} />
    </>
  );
}

/** Who told and who added `item`, then `details`, and its badges. It can hold a button. */
export function Byline({ item, details }: { item: Memory | StoryEvent; details: string }) {
  const t = useMessages(messages);
  const { textScale } = useTheme();
  const authorName = useMemberName(item.authorId, item.creditName);
  const narratorName = 'narratorName' in item ? item.narratorName : null;
  const authorText = t('addedBy', { name: authorName });
  const secondLine = joinDetails(narratorName !== null && authorText, details);
  return (
    <Row isWrapping>
      <Row gap="md" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 * textScale }}>
        <Avatar name={narratorName ?? authorName} size={32} />
        <Column gap="none" isFlexible>
          <Text variant="caption">
            {narratorName === null ? authorText : t('toldBy', { name: narratorName })}
          </Text>
          {secondLine !== '' && (
            <Text variant="caption" color="textMuted">
              {secondLine}
            </Text>
          )}
        </Column>
      </Row>
      <StatusBadges item={item} />
    </Row>
  );
}
