/** The page's own copy of the tag parsers, for when the photo worker's script cannot be fetched. */
export async function importTagReader() {
  return (await import('@storytelling/domain/photo-metadata')).readPhotoMetadata;
}

/** Resolves once a photo's tags can be read offline. A service worker already has every script. */
export async function preloadTagReader(): Promise<void> {
  if (!('serviceWorker' in navigator && navigator.serviceWorker.controller))
    await importTagReader();
}
