import { screen } from '@testing-library/react-native';

import { createRange } from '@/lib/arrays';
import { NETWORK_ERROR, respondTo } from '@/testing/fakeApi';
import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

function buildPage(titles, nextCursor = null) {
  const items = titles.map((title) => ({ id: title, title, system: 'mount', phase: 'drill' }));
  return { items, nextCursor };
}

async function openGamePicker(firstPage, secondPage) {
  const request = respondTo('GET /games', ({ url }) =>
    url.searchParams.has('cursor') ? secondPage : firstPage,
  );
  await renderApp();
  await pressControl('Log session');
  await pressControl(/^Games played/);
  await screen.findByText('Game 0');
  return request;
}

test('a list of 200 mounts only the rows near the screen', async () => {
  await openGamePicker(buildPage(createRange(200).map((index) => `Game ${index}`)));

  expect(screen.getAllByText(/^Game \d/).length).toBeLessThan(30);
});

test('the next page loads without a tap', async () => {
  await openGamePicker(buildPage(['Game 0'], 'page-2'), buildPage(['Game 1']));

  expect(await screen.findByText('Game 1')).toBeOnTheScreen();
});

test('a failed page is not requested again without a tap', async () => {
  const request = await openGamePicker(buildPage(['Game 0'], 'page-2'), NETWORK_ERROR);
  await advanceTime(5000);
  request.mockClear();

  await advanceTime(5000);

  expect(request).not.toHaveBeenCalled();
});

test('a late layout event from a removed row is ignored', async () => {
  await openGamePicker(buildPage(['Game 0', 'Game 1']));
  const { onLayout } = screen.UNSAFE_getAllByProps({ index: 1 }).at(-1).props;
  respondTo('GET /games', buildPage(['Game 0']));
  await pressControl('Mount', 'radio');
  await advanceTime();

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});

test('a slow filter shows progress above the previous results', async () => {
  await openGamePicker(buildPage(['Game 0']));
  respondTo('GET /games', new Promise(() => undefined));

  await pressControl('Mount', 'radio');
  await advanceTime(1000);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
