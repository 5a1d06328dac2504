import { canEditItem, type Memory, type StoryEvent } from '@storytelling/domain';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n';
import { useAction, useCommit, useRequireWriteAccess, useStory } from '../../shell';
import {
  Button,
  Column,
  Dialog,
  EmptyState,
  ErrorState,
  FieldError,
  LoadingState,
  Text,
  useToast,
} from '../../ui';
import { OnlineButton } from '../connection';
import { messages } from './messages';
import { RevisionCard } from './revision-card';
import { useRevisions, type RevisedRow, type RowRevision } from './use-revisions';

function RevisionList({ rows, onClose }: { rows: readonly RevisedRow[]; onClose: () => void }) {
  const t = useMessages(messages);
  const commit = useCommit();
  const showToast = useToast();
  const requireWriteAccess = useRequireWriteAccess();
  const { query, revisions } = useRevisions(rows);
  const restore = useAction(async ({ entity, entityId, field, text }: RowRevision) => {
    if (!requireWriteAccess()) return onClose();
    await commit({
      mutations: [{ entity, entityId, operation: 'update', fields: { [field]: text } }],
    });
    onClose();
    showToast({ message: t('versionRestored') });
  });

  if (query.isPending) return <LoadingState cardCount={2} />;
  if (!revisions) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (revisions.length === 0) {
    return (
      <EmptyState
        illustration="letter"
        title={t('noVersionsTitle')}
        message={t('noVersionsMessage')}
      />
    );
  }
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('versionsMessage')}
      </Text>
      <FieldError message={restore.errorMessage} />
      <Column gap="md" role="list">
        {revisions.map((revision) => (
          <View key={revision.id} role="listitem">
            <RevisionCard revision={revision} onRestore={() => restore.run(revision)} />
          </View>
        ))}
      </Column>
      {query.hasNextPage && (
        <OnlineButton
          label={t('olderVersions')}
          variant="secondary"
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

/** Returns the dialog of the superseded texts of `rows`, and the props of a control that opens it. */
export function useEarlierVersions(...rows: RevisedRow[]) {
  const title = useMessages(messages)('versionsTitle');
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return {
    action: { label: title, icon: History, onPress: () => setIsOpen(true) },
    dialog: (
      <Dialog isOpen={isOpen} title={title} onClose={closeDialog}>
        <RevisionList rows={rows} onClose={closeDialog} />
      </Dialog>
    ),
  };
}

/** For those who can edit `item`: a button that opens its superseded texts, and its place's. */
export function EarlierVersions({ item }: { item: Memory | StoryEvent }) {
  const actor = useStory((view) => view.actor);
  const place = useStory((view) => view.tables.place.get(item.placeId ?? ''));
  const rows: RevisedRow[] = [{ entity: 'type' in item ? 'memory' : 'event', entityId: item.id }];
  if (place && canEditItem(actor, place)) rows.push({ entity: 'place', entityId: place.id });
  const { action, dialog } = useEarlierVersions(...rows);
  if (!canEditItem(actor, item)) return null;
  return (
    <>
      <Button {...action} variant="text" isCompact style={{ alignSelf: 'center' }} />
      {dialog}
    </>
  );
}
