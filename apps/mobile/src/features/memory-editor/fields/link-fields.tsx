import { selectAlbums, selectEvents } from '@storytelling/client';
import Images from 'lucide-react-native/icons/images';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useMemo, useState } from 'react';
import { useFormat, useMessages } from '../../../i18n';
import { useStory } from '../../../shell';
import { ListGroup, ListRow, TYPE_ICONS } from '../../../ui';
import { PromptPicker, usePromptText } from '../../prompts';
import { messages } from '../messages';
import type { EditorProps } from '../use-memory-editor';
import { PickerRow } from './picker-row';

function PromptRow({ editor: { form, draft } }: EditorProps) {
  const t = useMessages(messages);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={MessageCircleQuestionMark}
        title={t('prompt')}
        description={usePromptText(form.promptId) ?? t('noPrompt')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PromptPicker
          promptId={form.promptId}
          onChange={(promptId) => draft.update({ promptId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The album, the events and the prompt that the memory belongs to. */
export function LinkFields({ editor }: EditorProps) {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  const { form, draft } = editor;
  const albums = useStory(selectAlbums);
  const events = useStory(selectEvents);
  const eventOptions = useMemo(
    () => events.map((event) => ({ id: event.id, label: `${formatDate(event)} · ${event.title}` })),
    [events, formatDate],
  );
  return (
    <ListGroup>
      {form.type === 'photo' && albums.length > 0 && (
        <PickerRow
          label={t('album')}
          icon={Images}
          placeholder={t('noAlbum')}
          options={albums.map(({ album }) => ({ id: album.id, label: album.name }))}
          selectedIds={form.albumId === null ? [] : [form.albumId]}
          onChange={([albumId = null]) => draft.update({ albumId })}
        />
      )}
      {events.length > 0 && (
        <PickerRow
          isMultiple
          label={t('events')}
          icon={TYPE_ICONS.event}
          placeholder={t('noEvents')}
          options={eventOptions}
          selectedIds={form.eventIds}
          onChange={(eventIds) => draft.update({ eventIds })}
        />
      )}
      <PromptRow editor={editor} />
    </ListGroup>
  );
}
