import { selectAnsweredPrompts } from '@storytelling/client';
import type { QuestionSchedule } from '@storytelling/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { Button, Card, Column, Menu, spacing, Text, useTheme, useToast } from '../../ui';
import { PromptPicker } from '../prompts';
import { messages } from './messages';

interface UpcomingQuestionsProps {
  questions: QuestionSchedule['upcomingQuestions'];
  onChange: (changes: { orderedPromptIds: string[] } | { skippedPromptId: string }) => void;
}

export function UpcomingQuestions({ questions, onChange }: UpcomingQuestionsProps) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const showToast = useToast();
  const answeredPrompts = useStory(selectAnsweredPrompts);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const movePrompt = (promptId: string, targetIndex: number) => {
    const orderedPromptIds = questions
      .map((question) => question.promptId)
      .filter((id) => id !== promptId);
    orderedPromptIds.splice(targetIndex, 0, promptId);
    onChange({ orderedPromptIds });
  };
  const addPrompt = (promptId: string | null) => {
    if (promptId === null) return;
    if (answeredPrompts.has(promptId)) showToast({ message: t('alreadyAnswered') });
    else movePrompt(promptId, 0);
  };
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>
        {t('upcoming')}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('upcomingHint')}
      </Text>
      <Button
        label={t('addQuestion')}
        icon={Plus}
        variant="secondary"
        isCompact
        onPress={() => setIsPickerOpen(true)}
      />
      <Column gap="sm" role="list">
        {questions.map(({ promptId, text }, index) => (
          <Column key={promptId} role="listitem">
            <Card
              tone={index === 0 ? 'accent' : undefined}
              style={isNarrow ? styles.stackedQuestion : styles.question}
            >
              <Text variant="story" style={isNarrow ? styles.stackedText : styles.text}>
                {text}
              </Text>
              <Menu
                label={t('questionOptions', { position: index + 1 })}
                items={[
                  index > 0 && {
                    label: t('moveFirst'),
                    icon: ArrowUpToLine,
                    onPress: () => movePrompt(promptId, 0),
                  },
                  index > 1 && {
                    label: t('moveUp'),
                    icon: ArrowUp,
                    onPress: () => movePrompt(promptId, index - 1),
                  },
                  index < questions.length - 1 && {
                    label: t('moveDown'),
                    icon: ArrowDown,
                    onPress: () => movePrompt(promptId, index + 1),
                  },
                  {
                    label: t('skip'),
                    icon: X,
                    onPress: () => onChange({ skippedPromptId: promptId }),
                  },
                ]}
              />
            </Card>
          </Column>
        ))}
      </Column>
      {isPickerOpen && (
        <PromptPicker promptId={null} onChange={addPrompt} onClose={() => setIsPickerOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  text: { flex: 1 },
  stackedQuestion: { alignItems: 'flex-end', gap: 0, paddingBottom: spacing.xs },
  stackedText: { alignSelf: 'stretch' },
});
