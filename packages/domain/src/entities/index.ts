export { ENTITY_NAMES } from './descriptor';
export type { BaseRow, EntityDescriptor, EntityName, Fields } from './descriptor';
export * from './entities';
export * from './enums';
export * from './rows';
