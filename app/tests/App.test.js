import { render, screen, userEvent } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import App from '../App';
import { createSessionStore } from '../src/stores/sessionStore';
import { buildUser } from './support/builders';
import { openNodeDatabase } from './support/openNodeDatabase';
import { createTestServices } from './support/testServices';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));

const mockRenderSignIn = jest.fn();
jest.mock('../src/screens/SignInScreen', () => () => mockRenderSignIn());

function createSignedInServices() {
  const credentials = { token: 'test-token', user: buildUser() };
  return {
    ...createTestServices({ credentials }),
    openDatabase: jest.fn(() => openNodeDatabase()),
  };
}

test('a second mount, as after Android recreates the activity, keeps the open database', async () => {
  const services = createSignedInServices();
  await render(<App services={services} />);
  await screen.findByRole('button', { name: 'Back' });
  await screen.unmount();

  await render(<App services={services} />);
  await screen.findByRole('button', { name: 'Back' });

  expect(services.openDatabase).toHaveBeenCalledTimes(1);
});

test('overlapping attempts to restore the session open the database once', async () => {
  const services = createSignedInServices();
  const { restoreSession } = createSessionStore(services).getState();

  await Promise.all([restoreSession(), restoreSession()]);

  expect(services.openDatabase).toHaveBeenCalledTimes(1);
});

describe('a rendering error on the first screen', () => {
  const error = new Error('render failed');
  let services;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    SplashScreen.hide.mockClear();
    mockRenderSignIn.mockImplementation(() => {
      throw error;
    });
    services = createTestServices({});
    await render(<App services={services} />);
    await screen.findByText('Something went wrong');
  });

  afterEach(() => jest.restoreAllMocks());

  test('is reported', () => {
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  test('hides the splash screen, which would cover the notice', () => {
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('is cleared by "Try again"', async () => {
    mockRenderSignIn.mockReturnValue(null);

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.queryByText('Something went wrong')).toBeNull();
  });
});
