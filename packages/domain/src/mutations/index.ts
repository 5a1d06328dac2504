export * from './apply-mutation';
export * from './changed-fields';
export * from './mutation';
export { parseMutation } from './parse-mutation';
