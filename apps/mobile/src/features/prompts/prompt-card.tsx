import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { Card, Column, Icon, radii, Row, spacing, Text, Touchable, useTheme } from '../../ui';
import { messages } from './messages';
import { PromptMenu } from './prompt-menu';
import { usePromptActions } from './use-prompt-actions';
import type { StoryPrompt } from './use-prompt-catalogue';

interface PromptCardProps {
  prompt: StoryPrompt;
  onShowAnswers: (prompt: StoryPrompt) => void;
}

/** An answered prompt opens its answers, and an unanswered one the memory editor. */
export function PromptCard({ prompt, onShowAnswers }: PromptCardProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { isAnswered, memories, canAnswer, openRecorder } = usePromptActions(prompt.id);
  const { isNarrow } = useTheme();
  const content = (
    <>
      <Column gap="xs" isFlexible>
        <Text variant="story">{prompt.text}</Text>
        {isAnswered && (
          <Row gap="xs">
            <Icon icon={CircleCheck} color="success" size={18} />
            <Text variant="captionStrong" color="success">
              {t('answered')}
              {memories.length > 0 && ` · ${tShared('memoryCount', { count: memories.length })}`}
            </Text>
          </Row>
        )}
      </Column>
      {isAnswered && !isNarrow && <Icon icon={ChevronRight} />}
    </>
  );
  const hasMenu = canAnswer && !isAnswered;
  return (
    <Card isPadded={false} style={isNarrow ? styles.stackedCard : styles.card}>
      {isAnswered || canAnswer ? (
        <Touchable
          label={null}
          style={[styles.content, hasMenu && !isNarrow && { paddingRight: 0 }]}
          onPress={() => (isAnswered ? onShowAnswers(prompt) : openRecorder())}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {hasMenu && <PromptMenu prompt={prompt} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  // Beside the menu, a narrow card has no room for a long word.
  stackedCard: { alignItems: 'flex-end' },
  content: {
    width: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
});
