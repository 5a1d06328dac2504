import { createLazyScreens } from '../../shell';

/** Every screen that needs an account. They load as one file, so none waits once another shows. */
export const accountScreens = createLazyScreens(async () => await import('./screens'));
