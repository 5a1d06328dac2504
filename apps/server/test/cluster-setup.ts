const REQUIRED_SETTINGS = ['S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** Checks that the settings name an object store, and builds the server that the tests start. */
export default async function prepareClusterTests() {
  const missingNames = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `The cluster tests need an S3-compatible store: set ${missingNames.join(', ')}`,
    );
  }
  await import('../build');
}
