export * from './install-dataset';
export * from './load-datasets';
export * from './package-files';
