import { membersApi, type AssignableRole, type Invite } from '@storytelling/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { useAccount, useAction, useEndpointMutation, useStory, useStoryId } from '../../shell';
import { Card, Column, Dialog, FieldError, Icon, IconCircle, Row, Text, useTheme } from '../../ui';
import { InviteDetails } from './invite-details';
import { messages } from './messages';

const ROLE_CHOICES = [
  { role: 'contributor', icon: ImagePlus, isRecommended: true },
  { role: 'editor', icon: Pencil, isRecommended: false },
  { role: 'viewer', icon: Eye, isRecommended: false },
] as const;

interface InviteDialogProps {
  /** Null until a role is chosen. */
  invite: Invite | null;
  onCreate: (invite: Invite) => void;
  onClose: () => void;
}

/** Choosing a role creates the invite. */
function RoleChoices({ onCreate }: Pick<InviteDialogProps, 'onCreate'>) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { colors, isNarrow } = useTheme();
  const account = useAccount();
  const storyId = useStoryId();
  const isStoryPending = useStory((view) => view.syncStates.has(storyId));
  const createInvite = useEndpointMutation(membersApi.createInvite);
  const [chosenRole, setChosenRole] = useState<AssignableRole | null>(null);
  const create = useAction(async (role: AssignableRole) => {
    setChosenRole(role);
    // The server may not have a story that was created a moment ago.
    if (isStoryPending) await account.synchronize();
    onCreate(await createInvite.mutateAsync({ params: { storyId }, body: { role } }));
  });

  return (
    <Column gap="md">
      <Text color="textMuted">{t('chooseRole')}</Text>
      {ROLE_CHOICES.map(({ role, icon, isRecommended }) => (
        <Card key={role} label={null} onPress={() => create.run(role)}>
          <Row gap="md">
            {!isNarrow && <IconCircle icon={icon} size={44} />}
            <Column gap="none" isFlexible>
              <Text variant="heading">{tShared(`role.${role}`)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`role.${role}`)}
              </Text>
              {isRecommended && (
                <Text variant="captionStrong" color="success">
                  {t('recommended')}
                </Text>
              )}
            </Column>
            {create.isPending && role === chosenRole ? (
              <ActivityIndicator aria-label={tShared('loading')} color={colors.accent} />
            ) : (
              !isNarrow && <Icon icon={ChevronRight} color="textMuted" size={20} />
            )}
          </Row>
        </Card>
      ))}
      <FieldError message={create.errorMessage} />
    </Column>
  );
}

export function InviteDialog({ invite, onCreate, onClose }: InviteDialogProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const title = invite ? t('inviteTitle', { role: tShared(`role.${invite.role}`) }) : t('invite');
  return (
    <Dialog isOpen title={title} contentKey={invite?.id} onClose={onClose}>
      {invite ? (
        <InviteDetails invite={invite} onRevoke={onClose} />
      ) : (
        <RoleChoices onCreate={onCreate} />
      )}
    </Dialog>
  );
}
