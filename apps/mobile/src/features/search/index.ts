import { createLazyScreen } from '../../shell';

export const SearchScreen = createLazyScreen(
  'search',
  async () => (await import('./search-screen')).SearchScreen,
);
