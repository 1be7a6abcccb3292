import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

test('a timetable left on another day returns to today when the date changes', async () => {
  await renderApp();
  await pressControl('Training', 'tab');
  await pressControl(/^Friday, January 15/, 'radio');

  jest.setSystemTime(new Date('2027-01-18T07:00:00-05:00'));
  await advanceTime(5000);

  expect(screen.getByRole('radio', { name: /^Monday, January 18/ })).toBeChecked();
});
