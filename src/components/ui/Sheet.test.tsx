import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/testing/renderApp';

test('an open sheet hides the screen under it from screen readers', async () => {
  await renderApp();
  await pressControl('Settings');
  const screenText = screen.getByText('Class reminders');

  await pressControl('Sign out');

  expect(isHiddenFromAccessibility(screenText)).toBe(true);
});
