import { selectAlbums, selectEvents } from '@storytelling/client';
import type { Memory } from '@storytelling/domain';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { sharedMessages, useFormat, useLocale, useMessages } from '../../../i18n';
import { useStory } from '../../../shell';
import {
  Button,
  Card,
  CATEGORY_ICONS,
  createDateInput,
  DateField,
  Dialog,
  IconCircle,
  ListRow,
  readDateInput,
  spacing,
  Text,
  type IconComponent,
  useTheme,
} from '../../../ui';
import { List } from '../../../ui/layout/list';
import type { UndoableChange } from '../../undo';
import { buildAlbumChange, buildDateChange, buildEventChange } from '../memory-changes';
import { messages } from './messages';

interface BulkDialogProps {
  memories: readonly Memory[];
  onApply: (change: UndoableChange, toastMessage: string) => void;
  onClose: () => void;
}

export function DateDialog({ memories, onApply, onClose }: BulkDialogProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { locale } = useLocale();
  const { formatDate } = useFormat();
  const [input, setInput] = useState(() => createDateInput(null, locale));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const applyDate = () => {
    setIsSubmitted(true);
    const reading = readDateInput(input, locale);
    if (reading.date === null) return;
    onApply(
      buildDateChange(memories, reading),
      t('dateSet', { count: memories.length, date: formatDate(reading) }),
    );
  };
  return (
    <Dialog
      isOpen
      title={t('setDate')}
      onClose={onClose}
      footer={<Button label={tShared('save')} onPress={applyDate} />}
    >
      <DateField
        label={t('date')}
        value={input}
        onChange={setInput}
        isRequired
        isSubmitted={isSubmitted}
        onSubmitEditing={applyDate}
      />
    </Dialog>
  );
}

interface Target {
  id: string;
  title: string;
  description: string;
  icon: IconComponent;
  onPress: () => void;
}

interface TargetDialogProps {
  title: string;
  emptyMessage: string;
  targets: readonly Target[];
  onClose: () => void;
}

function TargetDialog({ title, emptyMessage, targets, onClose }: TargetDialogProps) {
  const { isNarrow } = useTheme();
  const isEmpty = targets.length === 0;
  return (
    <Dialog isOpen isScrollable={isEmpty} title={title} onClose={onClose}>
      {isEmpty ? (
        <Text color="textMuted">{emptyMessage}</Text>
      ) : (
        <List
          data={targets}
          extraData={isNarrow}
          keyExtractor={(target) => target.id}
          estimatedItemSize={80}
          gap={spacing.sm}
          renderItem={({ item }) => (
            <Card isPadded={false}>
              <ListRow {...item} leading={!isNarrow && <IconCircle icon={item.icon} />} />
            </Card>
          )}
        />
      )}
    </Dialog>
  );
}

export function AlbumDialog({ memories: photos, onApply, onClose }: BulkDialogProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const view = useStory((currentView) => currentView);
  const targets = selectAlbums(view).map(({ album: { id, name }, photos: albumPhotos }) => ({
    id,
    title: name,
    description: tShared('photoCount', { count: albumPhotos.length }),
    icon: Images,
    onPress: () =>
      onApply(buildAlbumChange(view, photos, id), t('moved', { count: photos.length, name })),
  }));
  return (
    <TargetDialog
      title={t('moveToAlbum')}
      emptyMessage={t('noAlbums')}
      targets={targets}
      onClose={onClose}
    />
  );
}

export function EventDialog({ memories, onApply, onClose }: BulkDialogProps) {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  const view = useStory((currentView) => currentView);
  const targets = selectEvents(view).map(({ id, title, ...event }) => ({
    id,
    title,
    description: formatDate(event),
    icon: CATEGORY_ICONS[event.category],
    onPress: () =>
      onApply(
        buildEventChange(view, memories, id),
        t('attached', { count: memories.length, title }),
      ),
  }));
  return (
    <TargetDialog
      title={t('attachToEvent')}
      emptyMessage={t('noEvents')}
      targets={targets}
      onClose={onClose}
    />
  );
}
