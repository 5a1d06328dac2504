import { expect, type Page } from '@playwright/test';
import type { TestServer } from '@storytelling/server/test';

/** Completes the Sign in screen with the code that arrives over SMTP. */
export async function signIn(page: Page, inbox: Pick<TestServer, 'getSignInCode'>, email: string) {
  const emailField = page.getByRole('textbox', { name: /e-mail|correo/i });
  await emailField.fill(email);
  await emailField.press('Enter');
  const codeField = page.getByRole('textbox', { name: /digit|dígito/i });
  await expect(codeField).toBeVisible();
  await codeField.fill(inbox.getSignInCode(email));
  await expect(codeField).toBeHidden();
}
