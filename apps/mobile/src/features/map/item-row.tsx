import { joinDetails } from '@storytelling/domain';
import { router } from 'expo-router';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { routes, useStoryId } from '../../shell';
import {
  CATEGORY_ICONS,
  IconCircle,
  ListRow,
  MIN_TARGET_SIZE,
  TYPE_ICONS,
  useTheme,
} from '../../ui';
import { MemoryThumbnail, useMemoryText } from '../memories';
import type { MapItem } from './locations';

export function getItemIcon({ entity, row }: MapItem) {
  return entity === 'event' ? CATEGORY_ICONS[row.category] : TYPE_ICONS[row.type];
}

/** Opens the detail screen of a memory or an event. */
export function ItemRow({ item }: { item: MapItem }) {
  const t = useMessages(sharedMessages);
  const storyId = useStoryId();
  const { isNarrow } = useTheme();
  const { formatDate } = useFormat();
  const { getTitle, getDateText } = useMemoryText();
  const { entity, row } = item;
  return entity === 'event' ? (
    <ListRow
      title={row.title}
      description={joinDetails(t('type.event'), formatDate(row))}
      leading={!isNarrow && <IconCircle icon={getItemIcon(item)} size={MIN_TARGET_SIZE} />}
      onPress={() => router.navigate(routes.event(storyId, row.id))}
    />
  ) : (
    <ListRow
      title={getTitle(row)}
      description={joinDetails(t(`type.${row.type}`), getDateText(row))}
      leading={
        (!isNarrow || row.type === 'photo') && (
          <MemoryThumbnail memory={row} size={MIN_TARGET_SIZE} />
        )
      }
      onPress={() => router.navigate(routes.memory(storyId, row.id))}
    />
  );
}
