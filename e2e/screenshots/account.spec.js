import {
  captureScreen,
  LOGINS,
  openTab,
  pressButton,
  signIn,
  submitSignIn,
  test,
} from '../support';

test('sign-in and password reset', async ({ page }) => {
  await submitSignIn(page, { ...LOGINS.marta, password: 'mistyped' });
  await captureScreen(page, 'sign-in-error', 'Check your e-mail and password.');
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'password-reset');
  await pressButton(page, 'Send link');
  await captureScreen(page, 'password-reset-sent', 'on its way');
});

test('More', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'More');
  await captureScreen(page, 'more');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'more-sign-out', 'Sign out?');
});

test('More for a manager', async ({ page }) => {
  await signIn(page, LOGINS.manager);
  await openTab(page, 'More');
  await captureScreen(page, 'more-manager');
});
