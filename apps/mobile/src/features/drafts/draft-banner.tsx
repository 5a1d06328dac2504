import { router, useIsFocused } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { sharedMessages, useMessages } from '../../i18n';
import { useAccount } from '../../shell';
import {
  Card,
  ConfirmProvider,
  Dialog,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  TYPE_ICONS,
  useTheme,
} from '../../ui';
import { DraftContents } from './draft-contents';
import { summarizeDrafts, type DraftSummary } from './draft-summary';
import { messages } from './messages';

const EXCERPT_PATTERN = /^(.{1,36})([\s\S]?)/u;

const isItemKind = (kind: string): kind is keyof typeof TYPE_ICONS => kind in TYPE_ICONS;

interface DraftRowProps {
  draft: DraftSummary;
  description?: string;
  onPress: () => void;
  onShowContents?: () => void;
}

function DraftRow({
  draft: { kind, hasRecording, text },
  description,
  onPress,
  onShowContents,
}: DraftRowProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const isItem = isItemKind(kind);
  const [, excerpt, remainder] = EXCERPT_PATTERN.exec(text.trim()) ?? [];
  const summary = remainder ? `${excerpt?.trimEnd()}…` : (excerpt ?? t('continueHint'));
  return (
    <Row gap="none">
      <View style={{ flex: 1 }}>
        <ListRow
          icon={TYPE_ICONS[isItem ? kind : 'written']}
          title={
            hasRecording
              ? t('recording')
              : t('draft', { kind: isItem ? tShared(`type.${kind}`) : t(kind) })
          }
          description={description ?? summary}
          trailing={onShowContents && null}
          onPress={onPress}
        />
      </View>
      {onShowContents && (
        <IconButton icon={Ellipsis} label={t('showContents')} onPress={onShowContents} />
      )}
    </Row>
  );
}

interface DraftBannerProps {
  /** Without it, the drafts of every story are offered. */
  storyId?: string;
  style?: StyleProp<ViewStyle>;
}

function DraftOffer({ storyId, style }: DraftBannerProps) {
  const t = useMessages(messages);
  const account = useAccount();
  const { isNarrow } = useTheme();
  const [dialog, setDialog] = useState<DraftSummary | 'list' | null>(null);
  const drafts = summarizeDrafts(useStore(account.drafts).values()).filter(
    (draft) => storyId === undefined || draft.storyId === storyId,
  );
  const [firstDraft, ...otherDrafts] = drafts;
  if (!firstDraft) return null;

  const closeDialog = () => setDialog(null);
  const isStoryGone = (draft: DraftSummary) =>
    draft.storyId !== null &&
    !account.storyList.getState().summaries.some(({ story }) => story.id === draft.storyId);
  function openDraft(draft: DraftSummary) {
    if (isStoryGone(draft)) return setDialog(draft);
    closeDialog();
    router.push(draft.path);
  }
  const renderDraft = (draft: DraftSummary, description?: string) => (
    <DraftRow
      key={draft.key}
      draft={draft}
      description={description}
      onPress={() => openDraft(draft)}
      onShowContents={() => setDialog(draft)}
    />
  );

  return (
    <View style={style}>
      <Card tone="accent" isPadded={false}>
        {otherDrafts.length === 0 ? (
          renderDraft(firstDraft, isNarrow ? '' : undefined)
        ) : (
          <DraftRow
            draft={firstDraft}
            description={t('moreDrafts', { count: otherDrafts.length })}
            onPress={() => setDialog('list')}
          />
        )}
      </Card>
      <Dialog isOpen={dialog !== null} title={t('listTitle')} onClose={closeDialog}>
        {dialog === null || dialog === 'list' ? (
          <ListGroup>{drafts.map((draft) => renderDraft(draft))}</ListGroup>
        ) : (
          <ConfirmProvider>
            <DraftContents
              draft={dialog}
              isStoryGone={isStoryGone(dialog)}
              onContinue={() => openDraft(dialog)}
              onClose={closeDialog}
            />
          </ConfirmProvider>
        )}
      </Dialog>
    </View>
  );
}

/** Offers the unfinished recordings and drafts. It is hidden while an editor covers the screen. */
export function DraftBanner(props: DraftBannerProps) {
  return useIsFocused() ? <DraftOffer {...props} /> : null;
}
