import { useMessages } from '../../i18n';
import { Button, Card, Dialog, spacing, Text } from '../../ui';
import { List } from '../../ui/layout/list';
import { messages } from './messages';
import { ThemeBrowser } from './theme-browser';

interface PromptPickerProps {
  promptId: string | null;
  onChange: (promptId: string | null) => void;
  onClose: () => void;
}

export function PromptPicker({ promptId, onChange, onClose }: PromptPickerProps) {
  const t = useMessages(messages);
  const selectPrompt = (id: string | null) => {
    onChange(id);
    onClose();
  };
  return (
    <Dialog
      isOpen
      isScrollable={false}
      title={t('choosePrompt')}
      onClose={onClose}
      footer={
        promptId !== null && (
          <Button label={t('noPrompt')} variant="secondary" onPress={() => selectPrompt(null)} />
        )
      }
    >
      <ThemeBrowser
        renderPrompts={(prompts) => (
          <List
            data={prompts}
            gap={spacing.sm}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <Card
                label={null}
                tone={item.id === promptId ? 'accent' : undefined}
                onPress={() => selectPrompt(item.id)}
              >
                <Text variant="story">{item.text}</Text>
              </Card>
            )}
          />
        )}
      />
    </Dialog>
  );
}
