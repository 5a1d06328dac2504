export * from './answer-files';
export * from './upload-queue';
export * from './upload-records';
