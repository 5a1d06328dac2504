export * from './media-cache';
