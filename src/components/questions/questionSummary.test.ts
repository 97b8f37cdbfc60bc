import { summarizeQuestion } from './questionSummary';

test.each([
  ['36 + 47 = _', '73', 'incorrect', '36 + 47 = 73'],
  ['It costs _.', '$12', 'correct', 'It costs $12.'],
  ['36 + 47 = _', '', 'unanswered', '36 + 47 = _'],
  ['36 + 47 = _', '88', 'unsure', '36 + 47 = _'],
  ['_ + _ = 10', '4, 6', 'correct', '_ + _ = 10'],
])('%s answered with "%s" and marked %s reads %s', (questionText, studentAnswer, verdict, expected) => {
  expect(summarizeQuestion({ questionText, studentAnswer, verdict })).toBe(expected);
});

test('a long question is not cut inside a number', () => {
  const questionText = 'A stadium in Kowloon has seats for as many as 50000 people. How many are empty?';
  expect(summarizeQuestion({ questionText, studentAnswer: '1', verdict: 'correct' })).toBe(
    'A stadium in Kowloon has seats for as many as…',
  );
});
