import { selectPlace } from '@storytelling/client';
import { joinDetails } from '@storytelling/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMessages } from '../../i18n';
import { routes, useOpenEditor, useStory } from '../../shell';
import { Button, Card, Icon, ListRow, spacing } from '../../ui';
import { MemoryThumbnail, useMemoryText } from '../memories';
import type { AddedFile } from './import-store';
import { messages } from './messages';
import { hasPlaceOffer, useAddPlaces } from './use-add-places';

/** What was read from one file. It opens the memory's editor. */
export function AddedFileRow({ file }: { file: AddedFile }) {
  const t = useMessages(messages);
  const openEditor = useOpenEditor();
  const addPlaces = useAddPlaces();
  const { getTitle, getDateText } = useMemoryText();
  const memory = useStory((view) => view.tables.memory.get(file.memoryId));
  const place = useStory((view) => memory && selectPlace(view, memory));
  const isPlaceOffered = useStory((view) => hasPlaceOffer(view, file));
  return (
    <Card isPadded={false}>
      {memory ? (
        <ListRow
          title={memory.title === null ? file.name : getTitle(memory)}
          description={joinDetails(getDateText(memory) ?? t('noDate'), place?.label)}
          leading={<MemoryThumbnail memory={memory} size={56} />}
          trailing={<Icon icon={Pencil} color="accent" size={20} />}
          onPress={() => openEditor(routes.editMemory(memory.storyId, memory.id))}
        />
      ) : (
        <ListRow title={file.name} description={t('removed')} />
      )}
      {isPlaceOffered && (
        <Button
          label={t('addPlace')}
          accessibilityLabel={`${t('addPlace')}: ${file.name}`}
          icon={MapPin}
          variant="tonal"
          isCompact
          isBusy={addPlaces.isPending}
          style={{
            alignSelf: 'flex-start',
            marginHorizontal: spacing.lg,
            marginBottom: spacing.md,
          }}
          onPress={() => addPlaces.run([file])}
        />
      )}
    </Card>
  );
}
