import type { AnyRow } from '@storytelling/domain';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useFormat, useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { Badge, Button, Card, Row, Text } from '../../ui';
import { ExpandableText } from './expandable-text';
import { messages } from './messages';
import type { RowRevision } from './use-revisions';

type FieldMessageKey = Extract<keyof typeof messages.en, `field.${string}`>;

function isFieldMessageKey(key: string): key is FieldMessageKey {
  return key in messages.en;
}

interface RevisionCardProps {
  revision: RowRevision;
  onRestore: () => void;
}

export function RevisionCard({ revision, onRestore }: RevisionCardProps) {
  const { entity, entityId, field, text, createdAt } = revision;
  const t = useMessages(messages);
  const { formatRelativeTime } = useFormat();
  const row: AnyRow | undefined = useStory((view) => view.tables[entity].get(entityId));
  const fieldKey = `field.${field}`;
  return (
    <Card>
      <Row isWrapping justify="space-between">
        <Text variant="captionStrong" color="accent" headingLevel={3}>
          {t(isFieldMessageKey(fieldKey) ? fieldKey : 'field.body')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('replaced', { time: formatRelativeTime(createdAt) })}
        </Text>
      </Row>
      <ExpandableText text={text} />
      {row?.[field] === text ? (
        <Badge tone="success" icon={Check} label={t('current')} />
      ) : (
        <Button
          label={t('restoreVersion')}
          icon={RotateCcw}
          variant="tonal"
          isCompact
          style={{ alignSelf: 'flex-start' }}
          onPress={onRestore}
        />
      )}
    </Card>
  );
}
