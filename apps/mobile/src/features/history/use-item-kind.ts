import type { EntityName, MemoryType } from '@storytelling/domain';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { sharedMessages, useMessages } from '../../i18n';
import { TYPE_ICONS, type IconComponent } from '../../ui';
import { messages } from './messages';

const ENTITY_ICONS = { album: Images, comment: MessageCircle, story: BookHeart };

/** The name and the icon of a kind of item. A `mediaFile` takes the `memoryType` of its memory. */
export function useItemKind(
  entity: EntityName,
  memoryType: MemoryType | null | undefined,
): { label: string; icon: IconComponent } {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  if (entity === 'album' || entity === 'comment' || entity === 'story')
    return { label: t(`kind.${entity}`), icon: ENTITY_ICONS[entity] };
  if (entity === 'mediaFile' && memoryType === 'document')
    return { label: t('kind.page'), icon: TYPE_ICONS.document };
  const type = entity === 'event' || entity === 'place' ? entity : (memoryType ?? 'photo');
  return { label: tShared(`type.${type}`), icon: TYPE_ICONS[type] };
}
