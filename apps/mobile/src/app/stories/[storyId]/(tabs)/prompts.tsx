export { PromptsTab as default } from '../../../../features/prompts';
