import { render, screen } from '@testing-library/react-native';

import '@/services/i18n/i18n';

import { ReplyMarkdown } from './ReplyMarkdown';

test.each([
  'See [this page](https://example.com).',
  '![picture](https://example.com/a.png)',
  '[![picture](https://example.com/a.png)](https://example.com)',
])('%s shows no link or image', (text) => {
  render(<ReplyMarkdown text={text} />);
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/example\.com|Image|onPress/);
});

test('a link keeps its words', () => {
  render(<ReplyMarkdown text="See [this page](https://example.com)." />);
  expect(screen.getByText('See this page.')).toBeOnTheScreen();
});

test('asterisks between numbers are multiplication', () => {
  render(<ReplyMarkdown text="3*4*5" />);
  expect(screen.root).toHaveTextContent(/^3\s?×\s?4\s?×\s?5$/);
});

test('an option label stays as written', () => {
  render(<ReplyMarkdown text="Look at part (c)." />);
  expect(screen.getByText('Look at part (c).')).toBeOnTheScreen();
});

test('a numbered list keeps its numbers', () => {
  render(<ReplyMarkdown text={'2. Add\n3. Check'} />);
  expect(screen.root).toHaveTextContent('2.Add3.Check');
});
