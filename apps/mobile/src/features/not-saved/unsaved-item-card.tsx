import type { UnsavedItem } from '@storytelling/client';
import { joinDetails, MEMORY_TYPES } from '@storytelling/domain';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import type { SharedFile } from '../../platform';
import { useAccount, useAction, useServices } from '../../shell';
import {
  Button,
  Card,
  Column,
  Icon,
  IconCircle,
  Row,
  spacing,
  Text,
  useConfirm,
  useToast,
  useTheme,
} from '../../ui';
import { ExpandableText, useItemKind } from '../history';
import { getItemTexts, listItemFiles } from './item-content';
import { messages } from './messages';
import { UnsavedFiles } from './unsaved-files';

const ACTION_OPTIONS = { hasErrorToast: true };
const BUTTON_PROPS = { isCompact: true, style: { flexGrow: 1, minWidth: '40%' } } as const;

function useItemActions(item: UnsavedItem, name: string) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { sharing, clipboard } = useServices();
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  return {
    copy: useAction(async (text: string) => {
      await clipboard.copyText(text);
      showToast({ message: tShared('copied') });
    }, ACTION_OPTIONS),
    download: useAction(async (files: readonly SharedFile[]) => {
      for (const file of files) await sharing.saveFile(file);
    }, ACTION_OPTIONS),
    discard: useAction(async () => {
      const isConfirmed = await confirm({
        title: t('discardTitle', { name }),
        message: t('discardMessage'),
        confirmLabel: tShared('discard'),
        isDestructive: true,
      });
      if (isConfirmed) await account.discardUnsavedItem(item.id);
    }, ACTION_OPTIONS),
  };
}

export function UnsavedItemCard({ item, onSave }: { item: UnsavedItem; onSave: () => void }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatRelativeTime } = useFormat();
  const { isNarrow } = useTheme();
  const memoryType = MEMORY_TYPES.find((type) => type === item.fields.type);
  const kind = useItemKind(item.entity, memoryType);
  const { heading, paragraphs, fullText } = getItemTexts(item);
  const name = heading ?? kind.label;
  const files = listItemFiles(item, name);
  const { copy, download, discard } = useItemActions(item, name);

  return (
    <View role="article" aria-label={name}>
      <Card style={{ gap: spacing.md }}>
        <Row gap="md">
          {!isNarrow && <IconCircle icon={kind.icon} size={44} />}
          <Column gap="none" isFlexible>
            <Text variant="heading" headingLevel={2}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(item.subjectName, formatRelativeTime(item.failedAt))}
            </Text>
          </Column>
        </Row>
        <UnsavedFiles files={files} title={name} onDownload={(file) => download.run([file])} />
        {paragraphs.map((text) => (
          <ExpandableText key={text} text={text} />
        ))}
        <Row>
          {!isNarrow && <Icon icon={Info} color="warning" size={20} />}
          <Text variant="caption" color="warning">
            {t(`reason.${item.reason}`)}
          </Text>
        </Row>
        <Button label={t('saveToStory')} variant="tonal" isCompact onPress={onSave} />
        <Row isWrapping>
          {fullText !== '' && (
            <Button
              {...BUTTON_PROPS}
              label={t('copyText')}
              icon={Copy}
              variant="secondary"
              onPress={() => copy.run(fullText)}
            />
          )}
          {files.length > 0 && (
            <Button
              {...BUTTON_PROPS}
              label={t('download', { count: files.length })}
              icon={Download}
              variant="secondary"
              onPress={() => download.run(files)}
            />
          )}
          <Button
            {...BUTTON_PROPS}
            label={tShared('discard')}
            variant="dangerText"
            onPress={discard.run}
          />
        </Row>
      </Card>
    </View>
  );
}
