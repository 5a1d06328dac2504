export { PromptPicker } from './prompt-picker';
export { PromptsTab } from './prompts-tab';
export { usePromptCatalogue, usePromptText } from './use-prompt-catalogue';
