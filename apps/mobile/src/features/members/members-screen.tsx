import { selectActiveMembers } from '@storytelling/client';
import { canManageStory, type Invite } from '@storytelling/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { EmptyState, Icon, ListGroup, Row, Screen, Text, useTheme } from '../../ui';
import { OfflineNote, OnlineButton } from '../connection';
import { InviteDialog } from './invite-dialog';
import { LeaveStoryRow } from './leave-story-row';
import { MemberList } from './member-list';
import { messages } from './messages';
import { PendingInvites } from './pending-invites';

export function MembersScreen() {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const subjectName = useStory((view) => view.story.subjectName);
  const isOwner = useStory((view) => canManageStory(view.actor));
  const isOnlyMember = useStory(selectActiveMembers).length === 1;
  const { action } = useLocalSearchParams();
  const [dialog, setDialog] = useState<{ invite: Invite | null } | null>(
    action === 'invite' ? { invite: null } : null,
  );
  const showInvite = (invite: Invite | null) => setDialog({ invite });
  const closeDialog = () => {
    setDialog(null);
    if (action) router.setParams({ action: undefined });
  };

  return (
    <Screen
      title={t('title')}
      subtitle={subjectName}
      footer={
        isOwner && (
          <OnlineButton
            label={t('invite')}
            icon={UserPlus}
            offlineMessage={t('offline')}
            onPress={() => showInvite(null)}
          />
        )
      }
    >
      <Row>
        {!isNarrow && <Icon icon={Lock} color="textMuted" size={18} />}
        <Text variant="caption" color="textMuted">
          {t('privacy')}
        </Text>
      </Row>
      <MemberList />
      {isOwner && <PendingInvites onSelect={showInvite} />}
      {isOwner && isOnlyMember && (
        <EmptyState
          illustration="conversation"
          title={t('aloneTitle')}
          message={t('aloneMessage', { subjectName })}
        />
      )}
      {!isOwner && (
        <>
          <ListGroup>
            <LeaveStoryRow />
          </ListGroup>
          <OfflineNote />
        </>
      )}
      {isOwner && dialog && (
        <InviteDialog invite={dialog.invite} onCreate={showInvite} onClose={closeDialog} />
      )}
    </Screen>
  );
}
