import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { ApiRefusal, NETWORK_ERROR, respondTo } from '@/testing/fakeApi';
import { buildLog, buildMe } from '@/testing/fixtures';
import { advanceTime, pressControl, renderApp, typeText } from '@/testing/renderApp';

async function queueLogAsAlex(uploadResponse) {
  respondTo('GET /progress', { xp: 0, logDates: [] });
  respondTo('PUT /training-logs/*', uploadResponse);
  await renderApp();
  await pressControl('Log session');
  await pressControl('Save · +10 XP');
}

async function signInAs(id) {
  respondTo('POST /auth/request', '');
  respondTo('POST /auth/verify', { userId: id, token: `new-token-of-${id}` });
  respondTo('GET /me', buildMe({ id }));
  await typeText('E-mail address', `${id}@example.com`);
  await pressControl('Send code');
  await typeText('Six-digit code', '004217');
  await screen.findByLabelText('Settings');
  await advanceTime(5000);
}

describe('with a queued log', () => {
  beforeEach(async () => {
    await queueLogAsAlex(NETWORK_ERROR);
    await advanceTime(400);
    await pressControl('Done');
    await pressControl('Settings');
    await pressControl('Sign out');
  });

  test('sign-out warns of the unsynced entry', async () => {
    expect(await screen.findByText(/^1 entry hasn’t synced/)).toBeOnTheScreen();
  });

  describe('after sign-out', () => {
    let upload;

    beforeEach(async () => {
      respondTo('POST /auth/sign-out', NETWORK_ERROR);
      await screen.findByText('Sign out of Underhook?');
      await pressControl('Sign out');
      upload = respondTo('PUT /training-logs/*', ({ body }) => buildLog(body));
    });

    test('the cached server data is removed', async () => {
      await advanceTime(5000);

      expect(await AsyncStorage.getItem('queryCache')).toBeNull();
    });

    test('another account neither sees nor sends the log', async () => {
      await signInAs('sam');

      expect(screen.queryByText('Gi session')).not.toBeOnTheScreen();
      expect(upload).not.toHaveBeenCalled();
    });

    test('the log syncs when its author returns', async () => {
      await signInAs('alex');

      expect(upload.mock.calls).toMatchObject([[{ token: 'new-token-of-alex' }]]);
    });
  });
});

test('a log refused with 401 syncs after signing in again', async () => {
  await queueLogAsAlex(new ApiRefusal(401, 'unauthenticated'));
  const upload = respondTo('PUT /training-logs/*', ({ body }) => buildLog(body));

  await signInAs('alex');

  expect(upload).toHaveBeenCalledTimes(1);
});
