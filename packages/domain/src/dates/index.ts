export * from './age';
export { createPartialDate } from './calendar';
export * from './format-partial-date';
export * from './parse-partial-date';
export * from './partial-date';
export * from './timeline-order';
export { hasDateQualifier } from './tokenize-date';
