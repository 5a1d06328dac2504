import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { MAX_QUESTION_LENGTH, MAX_NAME_LENGTH } from '../limits';
import { LANGUAGES } from '../scalars';
import { findPrompt, getPromptText, listPrompts, PROMPT_THEMES } from '.';

test.each(PROMPT_THEMES)('theme %s has 50 prompts, about a third for relatives', (theme) => {
  const prompts = listPrompts(theme);
  const relativePromptCount = prompts.filter(({ isForRelatives }) => isForRelatives).length;
  expect(prompts).toHaveLength(50);
  expect(relativePromptCount / prompts.length).toBeCloseTo(1 / 3, 1);
});

test.each(LANGUAGES)('every text in %s is distinct and complete', (language) => {
  const subjectName = 'N'.repeat(MAX_NAME_LENGTH);
  const texts = listPrompts().map((prompt) => {
    const text = getPromptText(prompt, language, subjectName);
    expect(text).toMatch(/^[¿\p{Lu}][^{}]+[.?]$/u);
    expect(text.includes(subjectName), text).toBe(prompt.isForRelatives);
    expect(text.length).toBeLessThanOrEqual(MAX_QUESTION_LENGTH);
    return text;
  });
  expect(new Set(texts).size).toBe(300);
});

test('English texts have no gendered pronoun, and Spanish questions have both marks', () => {
  for (const { templates } of listPrompts()) {
    expect(templates.en).not.toMatch(/\b(?:he|she|him|his|hers?)\b/i);
    expect(templates.es.replace(/[^¿?]/g, ''), templates.es).toMatch(/^(?:¿\?)*$/);
  }
});

test('getPromptText inserts the name literally', () => {
  expect(getPromptText(findPrompt('family-first-memory-of'), 'en', '$& {name} <b>')).toBe(
    'What is your earliest memory of $& {name} <b>?',
  );
});

test('findPrompt resolves every listed id and no other', () => {
  for (const prompt of listPrompts()) expect(findPrompt(prompt.id)).toBe(prompt);
  expect(findPrompt('constructor')).toBeUndefined();
});

// Memories store these ids. Update the digest for an added prompt only, never for a renamed one.
test('prompt ids are stable', () => {
  const ids = listPrompts().map(({ id }) => id);
  expect(createHash('sha256').update(ids.sort().join()).digest('hex')).toMatchInlineSnapshot(
    `"f2311ee5f0b55050b952f3225c852366077835de419cf115b1b92fc455eb319f"`,
  );
});
