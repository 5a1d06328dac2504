export { FamilyTreeScreen as default } from '../../../features/family-tree';
