import { getRoundOutcome } from './roundOutcome';

function createRound(mistakeCount, openCount) {
  return { mistakes: Array(mistakeCount).fill({}), openCount };
}

test('the next round passes over every mistake skipped so far', () => {
  expect(getRoundOutcome(createRound(10, 30), { offset: 4 }, 7)).toMatchObject({
    remainingCount: 23,
    nextOffset: 7,
  });
});

test('the next round starts over once only skipped mistakes are left', () => {
  expect(getRoundOutcome(createRound(3, 7), { offset: 4 }, 2)).toMatchObject({
    areOnlySkippedLeft: true,
    nextOffset: 0,
  });
});

test('skipping a single question passes over no other mistake', () => {
  expect(getRoundOutcome(createRound(1, 5), { questionId: 'question-1', offset: 0 }, 0).nextOffset).toBe(0);
});
