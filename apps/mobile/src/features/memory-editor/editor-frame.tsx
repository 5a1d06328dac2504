import type { ReactNode } from 'react';
import { errorMessages, useMessages } from '../../i18n';
import { Card, EditorScreen, Text, useLiveRegion } from '../../ui';
import { usePromptText } from '../prompts';
import { DraftIndicator } from './draft-indicator';
import { messages } from './messages';
import type { EditorProps } from './use-memory-editor';

interface EditorFrameProps extends EditorProps {
  hasSaveButton?: boolean;
  saveLabel?: string;
  /** True while files are still being prepared, which a save would leave out. */
  isImporting?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

function RemovedNotice() {
  const title = useMessages(errorMessages)('removed');
  const t = useMessages(messages);
  return (
    <Card tone="warning">
      <Text variant="label" color="warning" {...useLiveRegion(title, 'alert')}>
        {title}
      </Text>
      <Text>{t('removedHint')}</Text>
    </Card>
  );
}

/** The prompt or the custom question that the memory answers. */
export function Question({
  editor: { form },
  fallback,
  align,
}: EditorProps & { fallback?: string; align?: 'center' }) {
  const text = usePromptText(form.promptId) ?? form.question ?? (form.promptId ? null : fallback);
  if (!text) return null;
  return (
    <Text variant="question" headingLevel={2} align={align}>
      {text}
    </Text>
  );
}

export function EditorFrame({
  editor,
  hasSaveButton = true,
  saveLabel,
  isImporting,
  footer,
  children,
}: EditorFrameProps) {
  const t = useMessages(messages);
  return (
    <EditorScreen
      title={t(editor.isNew ? `screen.${editor.form.type}` : 'editMemory')}
      onSave={hasSaveButton ? () => editor.saveMemory() : undefined}
      saveLabel={editor.isRemoved ? t('saveAsNew') : saveLabel}
      isSaving={editor.isSaving}
      isSaveDisabled={isImporting}
      error={editor.errorMessage}
      actions={<DraftIndicator editor={editor} />}
      footer={footer}
    >
      {editor.isRemoved && <RemovedNotice />}
      {children}
    </EditorScreen>
  );
}
