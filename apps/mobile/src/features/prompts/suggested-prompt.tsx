import Send from 'lucide-react-native/icons/send';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useMessages } from '../../i18n';
import {
  Button,
  Card,
  Column,
  IconButton,
  MAX_PINNED_TEXT_SCALE,
  Row,
  spacing,
  Text,
  useLiveRegion,
  useTheme,
} from '../../ui';
import { AnswerButtons } from './answer-buttons';
import { messages } from './messages';
import { PromptMenu } from './prompt-menu';
import { usePromptActions } from './use-prompt-actions';
import type { StoryPrompt } from './use-prompt-catalogue';

export function SuggestedPrompt({ prompt, onSkip }: { prompt: StoryPrompt; onSkip: () => void }) {
  const t = useMessages(messages);
  const { answerPrompt, askPrompt } = usePromptActions(prompt.id);
  const { isNarrow } = useTheme();
  const liveRegionProps = useLiveRegion(prompt.text);
  return (
    <Card tone="accent" style={{ paddingTop: spacing.xs, gap: 0 }}>
      <Row gap="none" style={{ marginRight: -spacing.lg }}>
        <Text
          variant="captionStrong"
          color="accent"
          headingLevel={2}
          maxScale={MAX_PINNED_TEXT_SCALE}
          style={{ flex: 1 }}
        >
          {t('suggestedNext')}
        </Text>
        <IconButton icon={Shuffle} variant="text" label={t('suggestAnother')} onPress={onSkip} />
        <PromptMenu prompt={prompt} />
      </Row>
      <Column gap="md">
        <Text variant={isNarrow ? 'story' : 'question'} {...liveRegionProps}>
          {prompt.text}
        </Text>
        <AnswerButtons onAnswer={answerPrompt} />
      </Column>
      <Button
        label={t('ask')}
        icon={Send}
        variant="text"
        isCompact
        style={{ marginTop: spacing.xs, marginBottom: -spacing.md }}
        onPress={askPrompt}
      />
    </Card>
  );
}
