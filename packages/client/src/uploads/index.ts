export * from './upload-queue';
export * from './upload-records';
