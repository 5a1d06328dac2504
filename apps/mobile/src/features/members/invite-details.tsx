import { formatInviteCode, membersApi, type Invite } from '@storytelling/domain';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { useAction, useEndpointMutation, useServices, useStory, useStoryId } from '../../shell';
import { Banner, Button, Card, Column, FieldError, Row, spacing, Text } from '../../ui';
import { RevokeButton } from '../connection';
import { messages } from './messages';

interface InviteDetailsProps {
  invite: Invite;
  onRevoke: () => void;
}

export function InviteDetails({ invite, onRevoke }: InviteDetailsProps) {
  const t = useMessages(messages);
  const appName = useMessages(sharedMessages)('appName');
  const { sharing, clipboard } = useServices();
  const subjectName = useStory((view) => view.story.subjectName);
  const date = useFormat().formatTimestamp(invite.expiresAt);
  const code = formatInviteCode(invite.code);
  const params = { storyId: useStoryId(), inviteId: invite.id };
  const revokeInvite = useEndpointMutation(membersApi.revokeInvite, { onSuccess: onRevoke });
  const [copiedPart, setCopiedPart] = useState<'message' | 'link' | 'code' | null>(null);

  const share = useAction(async () => {
    const text = t('shareText', { subjectName, url: invite.url, code, appName, date });
    setCopiedPart((await sharing.shareText(text)) === 'copied' ? 'message' : null);
  });
  const copy = useAction(async (part: 'link' | 'code') => {
    await clipboard.copyText(part === 'link' ? invite.url : code);
    setCopiedPart(part);
  });
  const copyButtonProps = { variant: 'secondary', isCompact: true, style: styles.copy } as const;

  return (
    <Column gap="md">
      <Card tone="accent" style={styles.codeCard}>
        <Text variant="captionStrong" color="accent" align="center">
          {t('inviteCode')}
        </Text>
        <Text variant="code" align="center" selectable style={styles.code}>
          {code}
        </Text>
        <Text variant="caption" align="center">
          {t('inviteTerms', { date })}
        </Text>
      </Card>
      {copiedPart ? (
        <Banner tone="success" icon={Check} message={t(`copied.${copiedPart}`)} />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t('inviteHelp')}
        </Text>
      )}
      <FieldError message={share.errorMessage ?? copy.errorMessage} />
      <Button label={t('shareInvite')} icon={Share} onPress={share.run} />
      <Row isWrapping>
        <Button
          {...copyButtonProps}
          label={t('copyLink')}
          icon={Link}
          onPress={() => copy.run('link')}
        />
        <Button
          {...copyButtonProps}
          label={t('copyCode')}
          icon={Copy}
          onPress={() => copy.run('code')}
        />
      </Row>
      <RevokeButton
        label={t('revoke')}
        title={t('revokeTitle')}
        message={t('revokeMessage', { code })}
        confirmLabel={t('revokeConfirm')}
        successMessage={t('revoked')}
        isBusy={revokeInvite.isPending}
        onConfirm={() => revokeInvite.mutateAsync({ params })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  code: { fontSize: 40, lineHeight: 48, letterSpacing: 2 },
  copy: { flexGrow: 1 },
});
