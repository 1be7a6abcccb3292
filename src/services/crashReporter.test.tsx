import { init } from '@sentry/react-native';
import { screen } from '@testing-library/react-native';

import { respondTo } from '@/testing/fakeApi';
import { pressControl, renderApp } from '@/testing/renderApp';

import { createSentryCrashReporter } from './crashReporter';

test('Sentry stays off without a DSN', () => {
  createSentryCrashReporter(undefined);

  expect(init).not.toHaveBeenCalled();
});

test('a crash report holds no personal content', () => {
  createSentryCrashReporter('https://key@localhost/1');
  const [{ beforeSend }] = init.mock.lastCall;

  const event = beforeSend({
    user: { email: 'alex@example.com' },
    breadcrumbs: [{ message: 'GET /training-logs?search=knee' }],
    exception: { values: [{ type: 'SyntaxError', value: 'Unexpected "my private note"' }] },
  });

  expect(event).toEqual({ exception: { values: [{ type: 'SyntaxError' }] } });
});

test('a render crash reaches the error boundary and the reporter', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const reportError = jest.fn();
  respondTo('GET /notifications', { items: [{ id: 'malformed' }], nextCursor: null });
  await renderApp({ services: { crashReporter: { reportError } } });

  await pressControl('Notifications');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(expect.any(TypeError));
});
