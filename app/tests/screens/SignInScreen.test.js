import { screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '../../src/services/apiErrors';
import { buildUser } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderSignedOutApp } from '../support/renderApp';

const rejectWith = (kind) => jest.fn().mockRejectedValue(new ApiError({ kind }));

async function submitCredentials() {
  await userEvent.paste(await screen.findByLabelText('E-mail'), 'seller@routebook.test');
  await userEvent.paste(screen.getByLabelText('Password'), 'secret');
  await pressButton('Sign in');
}

test.each([
  ['unauthorized', 'Check your e-mail and password.'],
  ['offline', 'No connection; work continues offline.'],
  ['timeout', 'No connection; work continues offline.'],
  ['throttled', 'Too many attempts. Wait a few minutes and try again.'],
  ['server', 'The server has a problem. Try again in a moment.'],
])('a sign-in that fails as %s shows "%s"', async (kind, expectedMessage) => {
  await renderSignedOutApp({ api: { login: rejectWith(kind) } });

  await submitCredentials();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('empty fields are flagged without a request', async () => {
  const { services } = await renderSignedOutApp();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your e-mail.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(services.apiClient.login).not.toHaveBeenCalled();
});

test('a first sign-in stores the credentials and opens Sync', async () => {
  const credentials = { token: 'new-token', user: buildUser() };
  const { services } = await renderSignedOutApp({ api: { login: async () => credentials } });

  await submitCredentials();

  expect(await screen.findByRole('heading', { name: 'Sync' })).toBeOnTheScreen();
  expect(await services.credentialStore.load()).toEqual(credentials);
});

test('a password reset is requested for the typed e-mail', async () => {
  const requestPasswordReset = jest.fn(async () => {});
  await renderSignedOutApp({ api: { requestPasswordReset } });
  await userEvent.paste(await screen.findByLabelText('E-mail'), ' seller@routebook.test ');

  await pressButton('Forgot your password?');
  await pressButton('Send link');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(requestPasswordReset).toHaveBeenCalledWith('seller@routebook.test');
});

test('unreadable credentials offer a retry in place of a blank screen', async () => {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('keystore locked'))
    .mockResolvedValue(null);
  await renderSignedOutApp({ services: { credentialStore: { load } } });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
