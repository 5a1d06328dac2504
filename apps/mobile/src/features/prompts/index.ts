export { PromptPicker } from './prompt-picker';
export { PromptsTab } from './prompts-tab';
export { usePromptText } from './use-prompt-catalogue';
