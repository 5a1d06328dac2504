import { createLazyScreen } from '../../shell';

export const FamilyTreeScreen = createLazyScreen(
  'familyTree',
  async () => (await import('./family-tree-screen')).FamilyTreeScreen,
);
