export { expect } from '@playwright/test';
export { test } from './fixtures';
export { signIn } from './sign-in';
export { waitForDatabaseWrites } from './device-database';
export { pressBrowserBack } from './browser-back';
