import { render, screen } from '@testing-library/react-native';

import { ModelText } from './ModelText';

test.each([
  '[Watch](https://example.com)',
  '![Grip](https://example.com/grip.png)',
  '<b>Frame</b>',
])('%s stays plain text', (text) => {
  render(<ModelText text={text} />);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
