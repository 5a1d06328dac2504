export { FamilyTreeScreen } from './family-tree-screen';
