import { selectAnsweredPrompts } from '@storytelling/client';
import { canAddContent } from '@storytelling/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { Banner, Column, ProgressBar, spacing, Text } from '../../ui';
import { List } from '../../ui/layout/list';
import { AnswersDialog } from './answers-dialog';
import { messages } from './messages';
import { PromptCard } from './prompt-card';
import { SuggestedPrompt } from './suggested-prompt';
import { ThemeBrowser } from './theme-browser';
import type { StoryPrompt } from './use-prompt-catalogue';

function PromptList({ prompts }: { prompts: readonly StoryPrompt[] }) {
  const t = useMessages(messages);
  const answeredPrompts = useStory(selectAnsweredPrompts);
  const canAnswer = useStory((view) => canAddContent(view.actor));
  const [skipCount, setSkipCount] = useState(0);
  const [openPrompt, setOpenPrompt] = useState<StoryPrompt | null>(null);

  const unansweredPrompts = prompts.filter(({ id }) => !answeredPrompts.has(id));
  const suggestion = canAnswer
    ? unansweredPrompts[skipCount % unansweredPrompts.length]
    : undefined;
  const answeredCount = prompts.length - unansweredPrompts.length;
  const progressText = t('progress', { answeredCount, totalCount: prompts.length });

  return (
    <>
      <List
        data={prompts.filter((prompt) => prompt !== suggestion)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PromptCard prompt={item} onShowAnswers={setOpenPrompt} />}
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: spacing.md }}>
            <Column gap="xs">
              <Text variant="caption" color="textMuted">
                {progressText}
              </Text>
              <ProgressBar label={progressText} fraction={answeredCount / prompts.length} />
            </Column>
            {suggestion && (
              <SuggestedPrompt prompt={suggestion} onSkip={() => setSkipCount(skipCount + 1)} />
            )}
            {unansweredPrompts.length === 0 && (
              <Banner tone="success" icon={CircleCheck} message={t('themeComplete')} />
            )}
          </Column>
        }
      />
      {openPrompt && <AnswersDialog prompt={openPrompt} onClose={() => setOpenPrompt(null)} />}
    </>
  );
}

export function PromptsTab() {
  return <ThemeBrowser renderPrompts={(prompts) => <PromptList prompts={prompts} />} />;
}
