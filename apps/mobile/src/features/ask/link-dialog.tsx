import { answerLinksApi, type AnswerLink } from '@storytelling/domain';
import { useMessages } from '../../i18n';
import { useEndpointMutation, useMemberName, useStoryId } from '../../shell';
import { Dialog } from '../../ui';
import { RevokeButton } from '../connection';
import { LinkDetails } from './link-details';
import { messages } from './messages';

export function LinkDialog({ link, onClose }: { link: AnswerLink; onClose: () => void }) {
  const t = useMessages(messages);
  const name = useMemberName(link.askerId);
  const params = { storyId: useStoryId(), linkId: link.id };
  const revokeLink = useEndpointMutation(answerLinksApi.revokeLink, { onSuccess: onClose });
  return (
    <Dialog isOpen title={t('askedBy', { name })} onClose={onClose}>
      <LinkDetails link={link} isSharePrimary />
      <RevokeButton
        label={t('revoke')}
        title={t('revokeTitle')}
        message={t('revokeMessage')}
        confirmLabel={t('revokeConfirm')}
        successMessage={t('revoked')}
        isBusy={revokeLink.isPending}
        onConfirm={() => revokeLink.mutateAsync({ params })}
      />
    </Dialog>
  );
}
