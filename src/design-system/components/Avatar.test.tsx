import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

test.each([
  [' amy Chan', 'A'],
  ['陳嘉欣', '欣'],
  ['陳子軒 Marcus', '軒'],
  ['🐰 Bobo', '🐰'],
])('the initial of "%s" is "%s"', (name, expectedInitial) => {
  render(<Avatar name={name} color="blue" />);

  expect(screen.getByText(expectedInitial, { includeHiddenElements: true })).toBeOnTheScreen();
});
