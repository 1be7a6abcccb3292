import { screen } from '@testing-library/react-native';

import { buildClass, OWN_BOOKING } from '@/testing/classFixtures';
import { respondTo } from '@/testing/fakeApi';
import { buildLog } from '@/testing/fixtures';
import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

test('the attire comes from the last log of the same class', async () => {
  respondTo('GET /classes', { items: [buildClass({ reservations: [OWN_BOOKING] })] });
  respondTo('GET /training-logs', {
    items: [
      buildLog({ id: 'newer', date: '2027-01-12', className: 'Competition', attire: 'gi' }),
      buildLog({ id: 'older', date: '2027-01-11', className: 'Fundamentals', attire: 'no_gi' }),
    ],
    nextCursor: null,
  });
  await renderApp();

  await pressControl('Log session');

  expect(screen.getByRole('radio', { name: 'No-gi' })).toBeChecked();
});

test('logs that load after the form opens prefill the attire', async () => {
  let resolveLogs;
  respondTo('GET /training-logs', new Promise((resolve) => (resolveLogs = resolve)));
  await renderApp();
  await pressControl('Log session');

  resolveLogs({ items: [buildLog({ attire: 'no_gi' })], nextCursor: null });
  await advanceTime();

  expect(screen.getByRole('radio', { name: 'No-gi' })).toBeChecked();
});

test('a class named no-gi prefills the attire of its first log', async () => {
  const bookedClass = buildClass({ name: 'Advanced No-Gi', reservations: [OWN_BOOKING] });
  respondTo('GET /classes', { items: [bookedClass] });
  await renderApp();

  await pressControl('Log session');

  expect(screen.getByRole('radio', { name: 'No-gi' })).toBeChecked();
});

test('choosing a class takes the attire of its last log', async () => {
  respondTo('GET /classes', { items: [buildClass()] });
  respondTo('GET /training-logs', {
    items: [
      buildLog({ id: 'newer', date: '2027-01-12', className: 'Competition', attire: 'gi' }),
      buildLog({ id: 'older', date: '2027-01-11', className: 'Fundamentals', attire: 'no_gi' }),
    ],
    nextCursor: null,
  });
  await renderApp();
  await pressControl('Log session');

  await pressControl('Class, No class');
  await pressControl(/^Fundamentals/, 'radio');

  expect(screen.getByRole('radio', { name: 'No-gi' })).toBeChecked();
});
