import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { sharedMessages, useMessages } from '../../i18n';
import { Menu, TYPE_ICONS } from '../../ui';
import { messages } from './messages';
import { usePromptActions } from './use-prompt-actions';
import type { StoryPrompt } from './use-prompt-catalogue';

export function PromptMenu({ prompt }: { prompt: StoryPrompt }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { isAnswered, canUnmark, answerPrompt, askPrompt, markPrompt, unmarkPrompt } =
    usePromptActions(prompt.id);
  return (
    <Menu
      label={tShared('moreOptions')}
      items={[
        { label: t('record'), icon: TYPE_ICONS.voice, onPress: () => answerPrompt('voice') },
        { label: t('write'), icon: TYPE_ICONS.written, onPress: () => answerPrompt('written') },
        {
          label: t('answerWithPhoto'),
          icon: TYPE_ICONS.photo,
          onPress: () => answerPrompt('photo'),
        },
        { label: t('ask'), icon: Send, onPress: askPrompt },
        !isAnswered && { label: t('mark'), icon: CircleCheck, onPress: markPrompt },
        canUnmark && { label: t('unmark'), icon: Circle, onPress: unmarkPrompt },
      ]}
    />
  );
}
