import { captureScreen, LOGINS, signIn, submitSignIn, test } from '../support';
import { expectText, openTab, pressButton } from '../support/controls';

test('sign-in and password reset', async ({ page }) => {
  await submitSignIn(page, { ...LOGINS.marta, password: 'mistyped' });
  await expectText(page, 'Check your e-mail and password.');
  await captureScreen(page, 'sign-in-error');
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'password-reset');
  await pressButton(page, 'Send link');
  await expectText(page, 'on its way');
  await captureScreen(page, 'password-reset-sent');
});

test('More', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'More');
  await captureScreen(page, 'more');
  await pressButton(page, 'Sign out');
  await expectText(page, 'Sign out?');
  await captureScreen(page, 'more-sign-out');
});

test('More for a manager', async ({ page }) => {
  await signIn(page, LOGINS.manager);
  await openTab(page, 'More');
  await captureScreen(page, 'more-manager');
});
