import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ActiveChildContext } from '@/services/children/activeChild';

import { QuestionScreen } from './QuestionScreen';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { createQuestion } from '../../../../test-support/questionFixtures';
import { renderScreen } from '../../../../test-support/render';

const UNSURE_QUESTION = createQuestion({ verdict: 'unsure', studentAnswer: '88', correctAnswer: '' });

function renderQuestion(questions, { archived = false } = {}) {
  const scan = { id: 'scan-1', childId: 'child-1', subject: 'maths', status: 'marked', questions };
  return renderScreen(
    (props) => (
      <ActiveChildContext value={{ id: 'child-1', grade: 'P3', archived }}>
        <QuestionScreen {...props} />
      </ActiveChildContext>
    ),
    {
      params: { scanId: 'scan-1', questionId: 'question-1' },
      routes: { 'GET /scans/scan-1': scan },
      otherScreens: { Tutor: ({ route }) => <Text>Tutor for {route.params.questionId}</Text> },
    },
  );
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a right answer can be asked about', async () => {
  renderQuestion([createQuestion({ verdict: 'correct', studentAnswer: '83' })]);
  await pressButton('Ask why');
  expect(await screen.findByText('Tutor for question-1')).toBeOnTheScreen();
});

test('next opens the following question', async () => {
  renderQuestion([createQuestion(), createQuestion({ id: 'question-2', numberLabel: '1(b)' })]);
  await pressButton('Next question');
  expect(await screen.findByText('Question 1(b)')).toBeOnTheScreen();
});

test('a parent’s verdict says so', async () => {
  renderQuestion([createQuestion({ verdictSource: 'parent' })]);
  expect(await screen.findByText('Marked by a parent')).toBeOnTheScreen();
});

test.each([
  ['open_ended', 1],
  ['no_model', 0],
])('a question left unmarked as %s shows its text %i times', async (notMarkedReason, expectedCount) => {
  renderQuestion([createQuestion({ verdict: 'not_marked', notMarkedReason, questionText: 'Describe it' })]);
  await screen.findByText('Not marked');
  expect(screen.queryAllByText('Describe it')).toHaveLength(expectedCount);
});

test('a failed confirmation keeps the typed answer', async () => {
  renderQuestion([UNSURE_QUESTION]);
  await pressButton('3');
  await pressButton('Mark it');
  await screen.findByText(/Can’t reach Leklek/);
  expect(screen.getByTestId('answer-display')).toHaveTextContent('883');
});

test('an archived child cannot confirm a reading', async () => {
  renderQuestion([UNSURE_QUESTION], { archived: true });
  await screen.findByText(/read-only/);
  expect(screen.queryByRole('button', { name: 'Mark it' })).toBeNull();
});

test('a cached scan that was deleted is no longer shown', async () => {
  const { services, queryClient } = renderQuestion([createQuestion()]);
  await screen.findByText('Question 1');
  services.fetch.mockImplementation(async () => createErrorResponse(404, 'not_found'));
  void queryClient.invalidateQueries();
  expect(await screen.findByText('This homework is gone')).toBeOnTheScreen();
});
