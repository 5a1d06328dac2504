import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { sharedMessages, useMessages } from '../../i18n';
import { useAccount } from '../../shell';
import { Card, ConfirmProvider, Dialog, ListGroup, ListRow, TYPE_ICONS } from '../../ui';
import { summarizeDrafts, type DraftSummary } from './draft-summary';
import { messages } from './messages';
import { OrphanDraft } from './orphan-draft';

const EXCERPT_PATTERN = /^(.{1,36})([\s\S]?)/u;

interface DraftRowProps {
  draft: DraftSummary;
  description?: string;
  onPress: () => void;
}

function DraftRow({ draft: { kind, hasRecording, text }, description, onPress }: DraftRowProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const isItem = kind !== 'story' && kind !== 'other';
  const [, excerpt, remainder] = EXCERPT_PATTERN.exec(text.trim()) ?? [];
  return (
    <ListRow
      icon={TYPE_ICONS[isItem ? kind : 'written']}
      title={
        hasRecording
          ? t('recording')
          : t('draft', { kind: isItem ? tShared(`type.${kind}`) : t(kind) })
      }
      description={description ?? (remainder ? `${excerpt}…` : (excerpt ?? t('continueHint')))}
      onPress={onPress}
    />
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
  const [dialog, setDialog] = useState<DraftSummary | 'list' | null>(null);
  const drafts = summarizeDrafts(useStore(account.drafts).values()).filter(
    (draft) => storyId === undefined || draft.storyId === storyId,
  );
  const [firstDraft, ...otherDrafts] = drafts;
  if (!firstDraft) return null;

  const closeDialog = () => setDialog(null);
  function openDraft(draft: DraftSummary) {
    const { summaries } = account.storyList.getState();
    if (draft.storyId !== null && !summaries.some(({ story }) => story.id === draft.storyId)) {
      return setDialog(draft);
    }
    closeDialog();
    router.push(draft.path);
  }

  return (
    <View style={style}>
      <Card tone="accent" isPadded={false}>
        {otherDrafts.length === 0 ? (
          <DraftRow draft={firstDraft} onPress={() => openDraft(firstDraft)} />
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
          <ListGroup>
            {drafts.map((draft) => (
              <DraftRow key={draft.key} draft={draft} onPress={() => openDraft(draft)} />
            ))}
          </ListGroup>
        ) : (
          <ConfirmProvider>
            <OrphanDraft draft={dialog} onClose={closeDialog} />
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
