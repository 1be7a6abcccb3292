import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import { MeContext } from '@/queries/me';
import { ServicesContext } from '@/services/ServicesContext';
import { buildMe } from '@/testing/fixtures';
import { pressControl } from '@/testing/renderApp';

import { InlineClip } from './InlineVideo';

const READY_MEDIA = { id: 'clip', status: 'ready', durationSec: 20, width: 1280, height: 720 };
const services = { lockOrientation: jest.fn(), isPictureInPictureSupported: () => true };
const loadStream = jest.fn(async () => ({ url: '/stream.m3u8', expiresInSec: 3600 }));

function renderClip(mediaFields = {}) {
  render(
    <ServicesContext value={services}>
      <MeContext value={buildMe()}>
        <NavigationContainer>
          <InlineClip
            media={{ ...READY_MEDIA, ...mediaFields }}
            title="Roll"
            loadStream={loadStream}
          />
        </NavigationContainer>
      </MeContext>
    </ServicesContext>,
  );
}

test('a clip loads nothing until it is tapped', async () => {
  renderClip();

  await screen.findByRole('button', { name: 'Play, Roll' });

  expect(loadStream).not.toHaveBeenCalled();
});

test.each([
  ['landscape', {}, [['landscape'], ['portrait']]],
  ['portrait', { width: 720, height: 1280 }, []],
])('full screen of a %s clip locks the matching orientation', async (_name, fields, expected) => {
  renderClip(fields);
  await pressControl('Play, Roll');

  await pressControl('Full screen');
  await pressControl('Exit full screen');

  expect(services.lockOrientation.mock.calls).toEqual(expected);
});

test('Try again plays a clip whose stream failed to load', async () => {
  loadStream.mockRejectedValueOnce(new Error('Request failed'));
  renderClip();
  await pressControl('Play, Roll');

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a failed clip states the cause', async () => {
  renderClip({ status: 'failed', failure: 'damaged_file' });

  expect(await screen.findByText(/^This file is damaged/)).toBeOnTheScreen();
});
