import {
  ASSIGNABLE_ROLES,
  membersApi,
  type AssignableRole,
  type Membership,
} from '@storytelling/domain';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { useAccount, useAction, useConfirmedAction, useEndpointMutation } from '../../shell';
import {
  Banner,
  ChoiceGroup,
  ConfirmProvider,
  Dialog,
  FieldError,
  ListGroup,
  ListRow,
  Text,
  useConfirm,
} from '../../ui';
import { OfflineNote, useIsOnline } from '../connection';
import { messages } from './messages';
import { useTransferOwnership } from './transfer-ownership';

interface MemberDialogProps {
  member: Membership;
  name: string;
  onClose: () => void;
}

function RoleField({ member: { storyId, userId, role }, name }: MemberDialogProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const account = useAccount();
  const confirm = useConfirm();
  const [requestedRole, setRequestedRole] = useState<AssignableRole | null>(null);
  const changeRole = useAction(async (newRole: AssignableRole) => {
    setRequestedRole(null);
    // The server deletes a viewer's answer links, and a promotion does not restore them.
    const isConfirmed =
      newRole !== 'viewer' ||
      role === 'viewer' ||
      (await confirm({
        title: t('demoteTitle', { name }),
        message: t('demoteMessage'),
        confirmLabel: t('demoteConfirm'),
      }));
    if (!isConfirmed) return;
    setRequestedRole(newRole);
    await account.api.call(membersApi.setMemberRole, {
      params: { storyId, userId },
      body: { role: newRole },
    });
    await account.synchronize();
  });
  const savedRole = role === 'owner' ? null : role;
  return (
    <>
      <ChoiceGroup
        label={t('memberRole')}
        layout="rows"
        options={ASSIGNABLE_ROLES.map((value) => ({
          value,
          label: tShared(`role.${value}`),
          description: t(`role.${value}`),
        }))}
        value={changeRole.isPending ? (requestedRole ?? savedRole) : savedRole}
        onChange={changeRole.run}
        isSelectionManual
      />
      <FieldError message={changeRole.errorMessage} />
      {requestedRole === role && changeRole.error === null && (
        <Banner tone="success" icon={Check} message={t('roleSaved')} />
      )}
    </>
  );
}

function MemberActions({ member, name, onClose }: MemberDialogProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const isOnline = useIsOnline();
  const removeMember = useEndpointMutation(membersApi.removeMember, { onSuccess: onClose });
  const transfer = useTransferOwnership(onClose);
  const remove = useConfirmedAction(() => ({
    title: t('removeTitle', { name }),
    message: t('removeMessage'),
    confirmLabel: tShared('remove'),
    isDestructive: true,
    onConfirm: () =>
      removeMember.mutateAsync({ params: { storyId: member.storyId, userId: member.userId } }),
    successMessage: t('removed', { name }),
  }));
  const isEditor = member.role === 'editor';
  return (
    <>
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title={t('transfer')}
          description={isEditor ? undefined : t('transferRequiresEditor')}
          isDisabled={!isOnline || !isEditor}
          onPress={() => transfer.run(member.userId, name)}
        />
        <ListRow
          icon={UserMinus}
          title={t('remove')}
          isDestructive
          isDisabled={!isOnline}
          onPress={remove.run}
        />
      </ListGroup>
      <FieldError message={transfer.errorMessage ?? remove.errorMessage} />
    </>
  );
}

export function MemberDialog(props: MemberDialogProps) {
  const { member, name, onClose } = props;
  const t = useMessages(messages);
  const { formatTimestamp } = useFormat();
  return (
    <Dialog isOpen title={name} onClose={onClose}>
      <Text color="textMuted">{t('joined', { date: formatTimestamp(member.joinedAt) })}</Text>
      <OfflineNote message={t('offline')} />
      <ConfirmProvider>
        <RoleField {...props} />
        <MemberActions {...props} />
      </ConfirmProvider>
    </Dialog>
  );
}
