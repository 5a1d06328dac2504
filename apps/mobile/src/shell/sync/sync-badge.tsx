import type { SyncState } from '@storytelling/client';
import { useFocusEffect } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, useState } from 'react';
import { useMessages } from '../../i18n';
import { Badge, MIN_TARGET_SIZE, radii, Touchable, type IconComponent, type Tone } from '../../ui';
import { useStory } from '../story/story-context';
import { messages } from './messages';
import { useSynchronize } from './use-synchronize';

const BADGE_PROPS: Record<SyncState, { tone: Tone; icon: IconComponent }> = {
  local: { tone: 'warning', icon: Clock },
  uploading: { tone: 'warning', icon: CloudUpload },
  synced: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'danger', icon: RotateCw },
};

const UNSYNCED_STATES_BY_URGENCY = ['failed', 'uploading', 'local'] as const;

/** Calls `onBlur` when the user leaves the screen, so that no row shifts in front of them. */
function SyncedBadge({ onBlur }: { onBlur: () => void }) {
  useFocusEffect(useCallback(() => onBlur, [onBlur]));
  return <Badge label={useMessages(messages)('state.synced')} {...BADGE_PROPS.synced} />;
}

interface SyncBadgeProps {
  itemId: string;
  /** Rows shown with the item that have no badge of their own. The most urgent state wins. */
  nestedItems?: readonly { id: string }[];
}

/**
 * The sync state of a row of the open story. "Synced" shows only for a row that this badge has
 * seen pending, until the screen loses the focus. A failed badge is a button, so keep it outside
 * other controls.
 */
export function SyncBadge({ itemId, nestedItems = [] }: SyncBadgeProps) {
  const t = useMessages(messages);
  const synchronize = useSynchronize();
  const syncState = useStory(({ syncStates }) => {
    if (syncStates.size === 0) return 'synced';
    const states = [{ id: itemId }, ...nestedItems].map(({ id }) => syncStates.get(id));
    return UNSYNCED_STATES_BY_URGENCY.find((state) => states.includes(state)) ?? 'synced';
  });
  const [pendingItemId, setPendingItemId] = useState<string | null>(null);
  const hideBadge = useCallback(() => setPendingItemId(null), []);
  if (pendingItemId !== itemId) {
    if (syncState === 'synced') return null;
    setPendingItemId(itemId);
  }

  if (syncState === 'synced') return <SyncedBadge onBlur={hideBadge} />;
  const badge = <Badge label={t(`state.${syncState}`)} {...BADGE_PROPS[syncState]} />;
  if (syncState !== 'failed') return badge;
  return (
    <Touchable
      label={null}
      onPress={synchronize}
      style={{
        minHeight: MIN_TARGET_SIZE,
        maxWidth: '100%',
        justifyContent: 'center',
        borderRadius: radii.card,
      }}
    >
      {badge}
    </Touchable>
  );
}
