export * from './theme';
export * from './tokens';
export * from './typography';
export * from './use-are-fonts-ready';
export * from './use-root-appearance';
