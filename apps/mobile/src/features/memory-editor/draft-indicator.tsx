import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { useMessages } from '../../i18n';
import { Icon, MAX_PINNED_TEXT_SCALE, Row, spacing, Text, useTheme } from '../../ui';
import { messages } from './messages';
import type { MemoryForm } from './model/memory-form';
import type { EditorProps } from './use-memory-editor';

/** Appears once the draft is durable, is busy during a later write, and goes if a write fails. */
export function DraftIndicator({ editor }: EditorProps) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const { value, isDirty, flush } = editor.draft;
  const [storedValue, setStoredValue] = useState<MemoryForm | null>(null);
  useEffect(() => {
    flush().then(
      () => setStoredValue(isDirty ? value : null),
      () => setStoredValue(null),
    );
  }, [flush, value, isDirty]);

  if (storedValue === null || isNarrow) return null;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('draftStored')}
      aria-busy={storedValue !== value}
      gap="xs"
      style={{ paddingHorizontal: spacing.md }}
    >
      <Icon icon={Check} color="textMuted" size={16} />
      <Text variant="small" color="textMuted" maxScale={MAX_PINNED_TEXT_SCALE}>
        {t('draft')}
      </Text>
    </Row>
  );
}
