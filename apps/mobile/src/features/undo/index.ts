export { useDeleteItems, type Deletion } from './use-delete-items';
export { useUndoableCommit, type UndoableChange } from './use-undoable-commit';
