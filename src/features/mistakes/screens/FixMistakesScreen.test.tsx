import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ActiveChildContext } from '@/services/children/activeChild';
import { en } from '@/services/i18n/locales/en';

import { FixMistakesScreen } from './FixMistakesScreen';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { createQuestion } from '../../../../test-support/questionFixtures';
import { renderScreen } from '../../../../test-support/render';
import { AMY } from '../../../../test-support/scanFixtures';

const MISTAKE = createQuestion({
  subject: 'english',
  questionText: 'Why was Tom late?',
  studentAnswer: 'Bus',
});
const INCORRECT = { outcome: 'incorrect', hint: null, sampleAnswer: null };

function ChildScreen(props) {
  return (
    <ActiveChildContext value={AMY}>
      <FixMistakesScreen {...props} />
    </ActiveChildContext>
  );
}

function RouteSummary({ route }) {
  return <Text>{`${route.name} ${route.params.questionId}`}</Text>;
}

function renderRound(correctionRoute) {
  const routes = {
    [`GET /children/${AMY.id}/mistakes/round`]: { mistakes: [MISTAKE], openCount: 1 },
    'POST /questions/question-1/correction': correctionRoute,
  };
  renderScreen(ChildScreen, { routes, otherScreens: { Tutor: RouteSummary, Question: RouteSummary } });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function submitAnswer(answer) {
  fireEvent.changeText(await screen.findByLabelText('Your new answer'), answer);
  await pressButton('Check');
}

test.each([
  ['rain', ''],
  ['It was raining.', 'It was raining.'],
])('the wrong answer %j leaves %j in the field', async (answer, expected) => {
  renderRound(INCORRECT);

  await submitAnswer(answer);

  await screen.findByText('Not yet. Have another go!');
  expect(screen.getByLabelText('Your new answer')).toHaveDisplayValue(expected);
});

test('a second wrong try leads to the steps', async () => {
  renderRound(INCORRECT);
  await submitAnswer('rain');
  await screen.findByText('Not yet. Have another go!');

  await submitAnswer('snow');
  await pressButton('See the steps');

  expect(await screen.findByText('Question question-1')).toBeOnTheScreen();
});

test('a failed check keeps the answer', async () => {
  renderRound(createErrorResponse(503, 'service_unavailable'));

  await submitAnswer('rain');

  await screen.findByText(en.errors.service_unavailable);
  expect(screen.getByLabelText('Your new answer')).toHaveDisplayValue('rain');
});

test.each([
  ['He missed the bus.', 'Mine means the same'],
  [null, 'They say it’s right'],
])('a self-check with the sample answer %j clears the mistake', async (sampleAnswer, confirmLabel) => {
  renderRound(async (request) =>
    (await request.json()).isSelfChecked
      ? { outcome: 'corrected' }
      : { outcome: 'needs_self_check', sampleAnswer },
  );

  await submitAnswer('The bus left without him.');
  await pressButton(confirmLabel);

  expect(await screen.findByText('That’s right!')).toBeOnTheScreen();
});

test('a skipped mistake can be tried again', async () => {
  renderRound(INCORRECT);

  await pressButton('Skip');
  await pressButton('Try what I skipped');

  expect(await screen.findByText('Why was Tom late?')).toBeOnTheScreen();
});

test('Ask why opens the tutor on the mistake', async () => {
  renderRound(INCORRECT);

  await pressButton('Ask why');

  expect(await screen.findByText('Tutor question-1')).toBeOnTheScreen();
});
