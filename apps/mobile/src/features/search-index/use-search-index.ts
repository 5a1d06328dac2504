import { createSearchIndex, type SearchIndex } from '@storytelling/client/search';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../i18n';
import { useServices, useStory } from '../../shell';
import { findPromptText } from '../prompts';

/** By `view.actor`, which is one object for as long as a story is open. */
const cachedIndexes = new WeakMap<object, { promptTextKey: string; index: SearchIndex }>();

function getCachedIndex(actor: object, promptTextKey: string, createIndex: () => SearchIndex) {
  const cached = cachedIndexes.get(actor);
  if (cached?.promptTextKey === promptTextKey) return cached.index;
  const index = createIndex();
  cachedIndexes.set(actor, { promptTextKey, index });
  return index;
}

/** The open story's index. It outlives the screen, and catches up when the screen opens again. */
export function useSearchIndex({ isEnabled = true } = {}) {
  const services = useServices();
  const { language } = useLocale();
  const view = useStory((currentView) => currentView);
  const { subjectName } = view.story;
  const index = getCachedIndex(view.actor, `${language}:${subjectName}`, () =>
    createSearchIndex(services, (promptId) => findPromptText(promptId, language, subjectName)),
  );
  useEffect(() => {
    if (isEnabled) index.setView(view);
  }, [index, view, isEnabled]);
  return useStore(index.state);
}
