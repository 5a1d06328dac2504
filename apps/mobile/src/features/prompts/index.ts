export { usePromptText } from './use-prompt-catalogue';
