import { PROMPT_THEMES, type PromptTheme } from '@storytelling/domain/prompts';
import { useState, type ReactNode } from 'react';
import { useMessages } from '../../i18n';
import { Chip, ChipRow, Column, getContentColumnStyle } from '../../ui';
import { messages } from './messages';
import { useThemePrompts, type StoryPrompt } from './use-prompt-catalogue';

/** Theme chips above the list that `renderPrompts` makes of the chosen theme. */
export function ThemeBrowser({
  renderPrompts,
}: {
  renderPrompts: (prompts: readonly StoryPrompt[]) => ReactNode;
}) {
  const t = useMessages(messages);
  const [selectedTheme, setSelectedTheme] = useState<PromptTheme>('childhood');
  const prompts = useThemePrompts(selectedTheme);
  return (
    <Column gap="xs" isFlexible>
      <Column style={getContentColumnStyle()}>
        <ChipRow label={t('themes')}>
          {PROMPT_THEMES.map((theme) => (
            <Chip
              key={theme}
              label={t(`theme.${theme}`)}
              isSelected={theme === selectedTheme}
              onPress={() => setSelectedTheme(theme)}
            />
          ))}
        </ChipRow>
      </Column>
      <Column key={selectedTheme} isFlexible>
        {renderPrompts(prompts)}
      </Column>
    </Column>
  );
}
