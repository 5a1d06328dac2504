import { MAX_QUESTION_LENGTH, type Language } from '@storytelling/domain';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { LocaleProvider, useMessages } from '../../i18n';
import { Button, Card, Column, Row, Text, TextField, TYPE_ICONS } from '../../ui';
import { PromptPicker, usePromptText } from '../prompts';
import { messages } from './messages';

interface QuestionValue {
  promptId: string | null;
  question: string;
}

interface QuestionFieldProps extends QuestionValue {
  /** The language in which a prompt will be asked. */
  language: Language;
  isSubmitted: boolean;
  onChange: (changes: Partial<QuestionValue>) => void;
}

function PromptText({ promptId }: { promptId: string }) {
  return <Text variant="story">{usePromptText(promptId)}</Text>;
}

export function QuestionField({
  promptId,
  question,
  language,
  isSubmitted,
  onChange,
}: QuestionFieldProps) {
  const t = useMessages(messages);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column gap="xs">
      {promptId === null ? (
        <TextField
          label={t('question')}
          variant="story"
          multiline
          minLineCount={2}
          maxLength={MAX_QUESTION_LENGTH}
          value={question}
          error={isSubmitted && question.trim() === '' ? t('questionRequired') : null}
          onChangeText={(text) => onChange({ question: text })}
        />
      ) : (
        <Card tone="accent">
          <Text variant="captionStrong" color="accent">
            {t('question')}
          </Text>
          <LocaleProvider preferredLanguage={language}>
            <PromptText promptId={promptId} />
          </LocaleProvider>
        </Card>
      )}
      <Row isWrapping gap="none">
        <Button
          label={t(promptId === null ? 'choosePrompt' : 'changePrompt')}
          icon={Lightbulb}
          variant="text"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
        {promptId !== null && (
          <Button
            label={t('writeOwn')}
            icon={TYPE_ICONS.written}
            variant="text"
            isCompact
            onPress={() => onChange({ promptId: null })}
          />
        )}
      </Row>
      {isPickerOpen && (
        <PromptPicker
          promptId={promptId}
          onChange={(id) => onChange({ promptId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
