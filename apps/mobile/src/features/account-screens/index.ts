import { preloadTagReader } from '../../platform/photos/tag-reader';
import { createLazyScreens } from '../../shell';

/** Every screen that needs an account. They load as one file, so none waits once another shows. */
export const accountScreens = createLazyScreens(async () => {
  // A photo can be added offline as soon as a screen shows, and its saved copy has no tags.
  const [screens] = await Promise.all([import('./screens'), preloadTagReader()]);
  return screens;
});
