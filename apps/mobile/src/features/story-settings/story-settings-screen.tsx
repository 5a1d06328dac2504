import { selectActiveMembers } from '@storytelling/client';
import {
  canAddContent,
  canManageStory,
  DELETED_ITEM_RETENTION_DAYS,
  joinDetails,
} from '@storytelling/domain';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { routes, useMemberName, useOpenEditor, useStory, useStoryId } from '../../shell';
import { Column, getCircleStyle, ListGroup, ListRow, Screen, spacing, Text } from '../../ui';
import { OfflineNote, useIsOnline } from '../connection';
import { useEarlierVersions } from '../history';
import { LeaveStoryRow, TransferOwnershipRow } from '../members';
import { StoryCover, useCoverFile } from '../stories';
import { DeleteStoryDialog } from './delete-story-dialog';
import { messages } from './messages';

function StorySummary() {
  const tShared = useMessages(sharedMessages);
  const { subjectName, relationLabel } = useStory((view) => view.story);
  const coverFile = useCoverFile();
  const count = useStory((view) => view.tables.memory.size);
  return (
    <Column gap="xs" align="center">
      <StoryCover
        subjectName={subjectName}
        file={coverFile}
        variant="preview"
        style={[getCircleStyle(120), { marginBottom: spacing.sm }]}
      />
      <Text variant="title" align="center">
        {subjectName}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {joinDetails(relationLabel, tShared('memoryCount', { count }))}
      </Text>
    </Column>
  );
}

export function StorySettingsScreen() {
  const t = useMessages(messages);
  const openEditor = useOpenEditor();
  const isOnline = useIsOnline();
  const storyId = useStoryId();
  const actor = useStory((view) => view.actor);
  const ownerName = useMemberName(useStory((view) => view.story.ownerId));
  const memberCount = useStory(selectActiveMembers).length;
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const versions = useEarlierVersions({ entity: 'story', entityId: storyId });
  const isOwner = canManageStory(actor);

  return (
    <Screen title={t('title')}>
      <StorySummary />
      <ListGroup>
        {isOwner && (
          <ListRow
            icon={Pencil}
            title={t('edit')}
            description={t('editHint')}
            onPress={() => openEditor(routes.editStory(storyId))}
          />
        )}
        <ListRow
          icon={Users}
          title={t('members')}
          description={t('memberCount', { count: memberCount })}
          onPress={() => router.push(routes.members(storyId))}
        />
        <ListRow
          icon={Download}
          title={t('export')}
          description={t('exportHint')}
          onPress={() => router.push(routes.export(storyId))}
        />
        {canAddContent(actor) && (
          <ListRow
            icon={ArchiveRestore}
            title={t('deleted')}
            description={t('deletedHint', { count: DELETED_ITEM_RETENTION_DAYS })}
            onPress={() => router.push(routes.deleted(storyId))}
          />
        )}
        {isOwner && (
          <ListRow
            icon={versions.action.icon}
            title={versions.action.label}
            description={t('versionsHint')}
            onPress={versions.action.onPress}
          />
        )}
      </ListGroup>
      <ListGroup>
        {isOwner ? <TransferOwnershipRow /> : <LeaveStoryRow />}
        {isOwner && (
          <ListRow
            icon={Trash}
            title={t('delete')}
            isDestructive
            isDisabled={!isOnline}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        )}
      </ListGroup>
      <OfflineNote />
      {!isOwner && (
        <Text variant="caption" color="textMuted" align="center">
          {t('ownerOnly', { name: ownerName })}
        </Text>
      )}
      {versions.dialog}
      {isDeleteDialogOpen && <DeleteStoryDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Screen>
  );
}
