import { answerLinksApi, type AnswerLink } from '@storytelling/domain';
import { useMessages } from '../../i18n';
import { useAction, useEndpointMutation, useMemberName, useStoryId } from '../../shell';
import { ConfirmProvider, Dialog, useConfirm, useToast } from '../../ui';
import { OnlineButton } from '../connection';
import { LinkDetails } from './link-details';
import { messages } from './messages';

interface LinkDialogProps {
  link: AnswerLink;
  onClose: () => void;
}

function RevokeButton({ link, onClose }: LinkDialogProps) {
  const t = useMessages(messages);
  const storyId = useStoryId();
  const showToast = useToast();
  const confirm = useConfirm();
  const { mutateAsync: revokeLink, isPending } = useEndpointMutation(answerLinksApi.revokeLink);
  const { run, errorMessage } = useAction(async () => {
    const texts = {
      title: t('revokeTitle'),
      message: t('revokeMessage'),
      confirmLabel: t('revokeConfirm'),
    };
    if (!(await confirm({ ...texts, isDestructive: true }))) return;
    await revokeLink({ params: { storyId, linkId: link.id } });
    onClose();
    showToast({ message: t('revoked') });
  });
  return (
    <OnlineButton
      label={t('revoke')}
      variant="dangerText"
      isCompact
      isBusy={isPending}
      error={errorMessage}
      onPress={run}
    />
  );
}

export function LinkDialog({ link, onClose }: LinkDialogProps) {
  const t = useMessages(messages);
  const name = useMemberName(link.askerId);
  return (
    <Dialog isOpen title={t('askedBy', { name })} onClose={onClose}>
      <LinkDetails link={link} isSharePrimary />
      <ConfirmProvider>
        <RevokeButton link={link} onClose={onClose} />
      </ConfirmProvider>
    </Dialog>
  );
}
