import { canAddContent, type MediaFile, type Memory } from '@storytelling/domain';
import Send from 'lucide-react-native/icons/send';
import { useMessages } from '../../i18n';
import { routes, useOpenEditor, useStory, useStoryId } from '../../shell';
import { Button, IconCircle, ListRow, useTheme } from '../../ui';
import { messages } from './messages';

export function AskRow({ hasIcon = true, onOpen }: { hasIcon?: boolean; onOpen?: () => void }) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const path = routes.ask(useStoryId());
  const openEditor = useOpenEditor();
  return (
    <ListRow
      title={t('title')}
      description={isNarrow ? undefined : t('hint')}
      leading={hasIcon && <IconCircle icon={Send} size={44} />}
      onPress={() => {
        onOpen?.();
        openEditor(path);
      }}
    />
  );
}

export function AskAboutPhotoButton({ memory, file }: { memory: Memory; file: MediaFile }) {
  const t = useMessages(messages);
  const openEditor = useOpenEditor();
  const canAsk = useStory((view) => canAddContent(view.actor));
  if (!canAsk || memory.type !== 'photo' || file.status !== 'ready') return null;
  return (
    <Button
      label={t('askAboutPhoto')}
      icon={Send}
      variant="tonal"
      isCompact
      onPress={() => openEditor(routes.ask(memory.storyId, { memoryId: memory.id }))}
    />
  );
}
