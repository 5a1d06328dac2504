import Download from 'lucide-react-native/icons/download';
import { sharedMessages, useMessages } from '../../i18n';
import { useAccount, useAction, useServices } from '../../shell';
import { Button, Card, FieldError, Text, useConfirm } from '../../ui';
import type { DraftSummary } from './draft-summary';
import { messages } from './messages';

interface DraftContentsProps {
  draft: DraftSummary;
  isStoryGone: boolean;
  onContinue: () => void;
  onClose: () => void;
}

/** Gives access to a draft without its editor, which a deletion or a new role can take away. */
export function DraftContents({ draft, isStoryGone, onContinue, onClose }: DraftContentsProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const account = useAccount();
  const confirm = useConfirm();
  const { sharing } = useServices();
  const download = useAction((path: string, number: number) => {
    const fileName = t('fileName', { number }) + path.slice(path.lastIndexOf('.'));
    return sharing.saveFile({ path, fileName, mime: 'application/octet-stream' });
  });
  const discard = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: tShared('discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.deleteDraft(draft.key);
    onClose();
  });
  return (
    <>
      {isStoryGone && <Text color="textMuted">{t('storyGone')}</Text>}
      {draft.text !== '' && (
        <Card>
          <Text variant="story" selectable>
            {draft.text}
          </Text>
        </Card>
      )}
      {!isStoryGone && <Button label={tShared('continue')} onPress={onContinue} />}
      {draft.filePaths.map((path, index) => (
        <Button
          key={path}
          label={t('downloadFile', { number: index + 1 })}
          icon={Download}
          variant="secondary"
          onPress={() => download.run(path, index + 1)}
        />
      ))}
      <FieldError message={download.errorMessage ?? discard.errorMessage} />
      <Button label={tShared('discard')} variant="dangerText" onPress={discard.run} />
    </>
  );
}
