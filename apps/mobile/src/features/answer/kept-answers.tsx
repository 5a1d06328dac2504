import type { LocalFile } from '@storytelling/client';
import { getMimeExtension } from '@storytelling/domain';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { LocalImage, useAction, useClient, useServices } from '../../shell';
import { Button, Card, Column, FieldError, spacing, Text, useConfirm, useToast } from '../../ui';
import { LocalVoicePlayer } from '../audio';
import type { LocalAnswer, OutboxEntry } from './local-answer';
import { messages } from './messages';

function getText(answer: LocalAnswer): string {
  if (answer.type === 'voice') return '';
  return answer.type === 'photo' ? answer.title : answer.body;
}

function KeptAnswer({ answer, children }: { answer: LocalAnswer; children?: ReactNode }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { sharing, clipboard } = useServices();
  const showToast = useToast();
  const text = getText(answer);
  const download = useAction((file: LocalFile) =>
    sharing.saveFile({ ...file, fileName: `${t('fileName')}.${getMimeExtension(file.mime)}` }),
  );
  const copy = useAction(async () => {
    await clipboard.copyText(text);
    showToast({ message: tShared('copied') });
  });
  return (
    <Card style={{ gap: spacing.lg }}>
      {answer.type === 'voice' && (
        <LocalVoicePlayer path={answer.file.path} durationSec={answer.durationSec} peaks={null} />
      )}
      {answer.type === 'photo' && (
        <LocalImage
          path={answer.file.path}
          label={t('ownPhoto')}
          fit="contain"
          style={{ height: 200 }}
        />
      )}
      {answer.type !== 'written' && (
        <Button
          label={t(answer.type === 'voice' ? 'downloadRecording' : 'downloadPhoto')}
          icon={Download}
          onPress={() => download.run(answer.file)}
        />
      )}
      {text !== '' && (
        <>
          <Text variant="story" selectable>
            {text}
          </Text>
          <Button label={t('copyText')} icon={Copy} onPress={copy.run} />
        </>
      )}
      <FieldError message={download.errorMessage ?? copy.errorMessage} />
      {children}
    </Card>
  );
}

function DiscardButton({ entryKey }: { entryKey: string }) {
  const t = useMessages(messages);
  const label = useMessages(sharedMessages)('delete');
  const confirm = useConfirm();
  const { anonymousDrafts } = useClient();
  const discard = useAction(
    async () => {
      const texts = { title: t('discardTitle'), message: t('discardMessage'), confirmLabel: label };
      if (await confirm({ ...texts, isDestructive: true }))
        await anonymousDrafts.deleteDraft(entryKey);
    },
    { hasErrorToast: true },
  );
  return <Button label={label} variant="dangerText" isCompact onPress={discard.run} />;
}

/** Offers the answers that the server will not take as a download or a copy. */
export function KeptAnswers({
  entries,
  draftAnswers,
}: {
  entries: OutboxEntry[];
  draftAnswers: LocalAnswer[];
}) {
  const t = useMessages(messages);
  if (entries.length + draftAnswers.length === 0) return null;
  return (
    <Column gap="md">
      <Card tone="warning">
        <Text variant="heading" headingLevel={2}>
          {t('keptTitle')}
        </Text>
        <Text>{t('keptMessage')}</Text>
      </Card>
      {draftAnswers.map((answer) => (
        <KeptAnswer key={answer.type} answer={answer} />
      ))}
      {entries.map(({ key, answer }) => (
        <KeptAnswer key={key} answer={answer}>
          <DiscardButton entryKey={key} />
        </KeptAnswer>
      ))}
    </Column>
  );
}
