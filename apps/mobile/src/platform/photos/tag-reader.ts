/** A phone's bundle includes the tag parsers. */
export function preloadTagReader(): Promise<void> {
  return Promise.resolve();
}
