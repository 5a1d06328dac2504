import { readFile } from 'node:fs/promises';
import { accountApi, authApi } from '@storytelling/domain';
import { OperatorError } from '../../src/config';
import { runEntryPoint } from '../../src/run-entry-point';
import { createApiCaller } from '../api-caller';
import { getMailPath } from '../data-directory';
import { findSignInCode } from '../inbox';
import { OWNER_NAME, ROLE_BY_RELATIVE } from './sample-content';
import { createSampleStory } from './sample-story';

const serverUrl = `http://localhost:${process.env.PORT ?? 3000}`;
const anonymous = createApiCaller(serverUrl);

const getEmail = (displayName: string) => `${displayName.toLowerCase()}@example.test`;

async function signIn(displayName: string) {
  const email = getEmail(displayName);
  await anonymous.call(authApi.requestCode, { body: { email } });
  const code = findSignInCode({ text: await readFile(getMailPath(email), 'utf8') }) ?? '';
  const { token } = await anonymous.call(authApi.createSession, {
    body: { email, code, deviceName: 'Sample data' },
  });
  const caller = createApiCaller(serverUrl, token);
  await caller.call(accountApi.updateAccount, { body: { displayName } });
  return caller;
}

await runEntryPoint(async () => {
  await anonymous.request('GET', '/health').catch(() => {
    throw new OperatorError(`No server answers at ${serverUrl}. Start it with \`npm run dev\`.`);
  });
  await createSampleStory(signIn);
  console.log('Loaded the fictional story of Rosa Alvarez. Sign in as:');
  for (const [displayName, role] of Object.entries({
    [OWNER_NAME]: 'owner',
    ...ROLE_BY_RELATIVE,
  })) {
    console.log(`  ${getEmail(displayName)} (${role})`);
  }
});
