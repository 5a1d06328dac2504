export { PromptPicker } from './prompt-picker';
export { PromptsTab } from './prompts-tab';
export { findPromptText, usePromptText } from './use-prompt-catalogue';
