import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../src/services/crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.test/1';

beforeEach(() => jest.clearAllMocks());

test('without a DSN, Sentry is not used', () => {
  createCrashReporter(undefined).reportError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('with a DSN, an error is captured', () => {
  const error = new Error('failure');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('an event loses its user, request, breadcrumbs and device name', () => {
  createCrashReporter(DSN);
  const [{ beforeSend }] = Sentry.init.mock.calls[0];

  const event = beforeSend({
    level: 'error',
    user: { id: 'user-1' },
    request: { url: '/stock/1' },
    breadcrumbs: [{ message: 'Harbour Café' }],
    contexts: { device: { name: 'Marta’s phone', model: 'X1' } },
  });

  expect(event).toEqual({ level: 'error', contexts: { device: { model: 'X1' } } });
});
