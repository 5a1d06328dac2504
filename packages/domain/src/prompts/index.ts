export * from './catalogue';
export { getPromptText, PROMPT_THEMES } from './prompt';
export type { Prompt, PromptTheme } from './prompt';
