import { DAY_MS, DELETED_ITEM_RETENTION_DAYS, type DeletedItem } from '@storytelling/domain';
import { useEffect, useState } from 'react';
import { useFormat, useMessages } from '../../i18n';
import { useAccount, useMemberName, useServices } from '../../shell';
import {
  Card,
  Column,
  IconCircle,
  Picture,
  radii,
  Row,
  SelectionMark,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../ui';
import { usePromptText } from '../prompts';
import { messages } from './messages';
import { useItemKind } from './use-item-kind';

const THUMBNAIL_SIZE = 72;
const URGENT_DAYS_LEFT = 3;

/** The device's own copy of the image if it has one, and else its ThumbHash. */
function DeletedImage({ id, ...pictureProps }: NonNullable<DeletedItem['image']>) {
  const { media } = useAccount();
  const { reportError } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    media.getStoredImageUri(id).then(setUri, reportError);
  }, [media, id, reportError]);
  return (
    <Picture
      {...pictureProps}
      uri={uri}
      label={null}
      recyclingKey={id}
      style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.image }}
    />
  );
}

interface DeletedItemRowProps {
  item: DeletedItem;
  isSelected: boolean;
  onToggle: () => void;
}

export function DeletedItemRow({ item, isSelected, onToggle }: DeletedItemRowProps) {
  const t = useMessages(messages);
  const { formatTimestamp } = useFormat();
  const { isNarrow } = useTheme();
  const kind = useItemKind(item.entity, item.memoryType);
  const name = useMemberName(item.authorId);
  const promptText = usePromptText(item.promptId);
  const title = item.excerpt ?? promptText;
  const elapsedMs = Math.max(0, useAccount().getEffectiveTime() - Date.parse(item.deletedAt));
  const daysLeft = Math.max(0, Math.ceil(DELETED_ITEM_RETENTION_DAYS - elapsedMs / DAY_MS));
  const texts = (
    <Column gap="none" isFlexible={!isNarrow}>
      <Text variant="heading" numberOfLines={2}>
        {title ?? kind.label}
      </Text>
      <Text variant="caption" color="textMuted">
        {title !== null && `${kind.label} · `}
        <Text variant="captionStrong" color={daysLeft <= URGENT_DAYS_LEFT ? 'danger' : 'textMuted'}>
          {t('daysLeft', { count: daysLeft })}
        </Text>
      </Text>
      <Text variant="small" color="textMuted">
        {t('addedBy', { name, date: formatTimestamp(item.createdAt) })}
      </Text>
    </Column>
  );
  return (
    <Card isPadded={false}>
      <Touchable
        label={null}
        role="checkbox"
        aria-checked={isSelected}
        onPress={onToggle}
        style={{ padding: spacing.lg, borderRadius: radii.card, outlineOffset: -2 }}
      >
        <Row gap="md" justify="space-between">
          {item.image ? (
            <DeletedImage {...item.image} />
          ) : (
            <Column align="center" style={{ width: THUMBNAIL_SIZE }}>
              <IconCircle icon={kind.icon} size={56} />
            </Column>
          )}
          {!isNarrow && texts}
          <SelectionMark isSelected={isSelected} />
        </Row>
        {isNarrow && texts}
      </Touchable>
    </Card>
  );
}
