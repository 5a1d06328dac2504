import { formatInviteCode, membersApi, type Invite } from '@storytelling/domain';
import Mail from 'lucide-react-native/icons/mail';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { useEndpointQuery, useStory, useStoryId } from '../../shell';
import { Banner, IconCircle, ListGroup, ListRow, useTheme } from '../../ui';
import { useIsOnline, useRefetchOnChange } from '../connection';
import { messages } from './messages';

export function PendingInvites({ onSelect }: { onSelect: (invite: Invite) => void }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatTimestamp } = useFormat();
  const { isNarrow } = useTheme();
  const isOnline = useIsOnline();
  const params = { storyId: useStoryId() };
  const query = useEndpointQuery(membersApi.listInvites, { params }, { enabled: isOnline });
  // A new membership means that an invite was used.
  useRefetchOnChange(
    query,
    useStory((view) => view.tables.membership),
  );

  if (query.isLoadingError && isOnline) {
    const action = { label: tShared('retry'), onPress: () => void query.refetch() };
    return <Banner message={t('invitesFailed')} action={action} />;
  }
  if (!query.data?.invites.length) return null;
  return (
    <ListGroup title={t('pendingInvites')}>
      {query.data.invites.map((invite) => (
        <ListRow
          key={invite.id}
          leading={!isNarrow && <IconCircle icon={Mail} size={44} />}
          title={formatInviteCode(invite.code)}
          description={t('pendingInvite', {
            role: tShared(`role.${invite.role}`),
            date: formatTimestamp(invite.expiresAt),
          })}
          onPress={() => onSelect(invite)}
        />
      ))}
    </ListGroup>
  );
}
