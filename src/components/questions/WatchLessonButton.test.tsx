import { screen, waitFor } from '@testing-library/react-native';

import { WatchLessonButton } from './WatchLessonButton';
import { createTierPlan } from '../../../test-support/billing';
import { renderScreen } from '../../../test-support/render';

test.each([
  [{ code: 'maths.making_ten', hasLesson: true }, 1],
  [{ code: 'maths.loci', hasLesson: false }, 0],
  [null, 0],
])('the topic %j has %d "Watch lesson" buttons', async (topic, expectedCount) => {
  const routes = { 'GET /plan': createTierPlan('basic') };
  const { queryClient } = renderScreen(() => <WatchLessonButton topic={topic} />, { routes });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.queryAllByRole('button', { name: 'Watch lesson' })).toHaveLength(expectedCount);
});
