import { sharedMessages, useMessages } from '../../i18n';
import { Button } from '../controls/button';
import { Column, Row } from '../layout/flex';
import { Text } from '../text';
import { useTheme } from '../theme';
import { Dialog } from './dialog';

export interface ConfirmOptions {
  title: string;
  message: string;
  /** A list that `message` introduces. */
  items?: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The action offers Undo, so its buttons need not follow the end of `message`. */
  isUndoable?: boolean;
}

function BulletList({ items }: { items: readonly string[] }) {
  return (
    <Column gap="sm" role="list">
      {items.map((item, index) => (
        <Row key={index} role="listitem" align="flex-start">
          <Text aria-hidden style={{ flexShrink: 0 }}>
            •
          </Text>
          <Text>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function ConfirmDialog({
  title,
  message,
  items,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isUndoable = false,
  onSettle,
}: ConfirmOptions & { onSettle: (isConfirmed: boolean) => void }) {
  const t = useMessages(sharedMessages);
  // In a narrow window, pinned buttons would hide the end of what they confirm.
  const { isNarrow } = useTheme();
  const areButtonsPinned = !isNarrow || isUndoable;
  const buttons = (
    <Column gap="md">
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onSettle(true)}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        onPress={() => onSettle(false)}
      />
    </Column>
  );
  return (
    <Dialog
      isOpen
      title={title}
      onClose={() => onSettle(false)}
      footer={areButtonsPinned && buttons}
    >
      <Text color="textMuted">{message}</Text>
      {items && <BulletList items={items} />}
      {!areButtonsPinned && buttons}
    </Dialog>
  );
}
