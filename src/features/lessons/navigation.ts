import type { FeatureRoutes } from '@/navigation/types';

import { LessonScreen } from './screens/LessonScreen';

export const lessonsRoutes: FeatureRoutes = {
  // On iOS, a full-screen back swipe would compete with dragging the seek bar.
  signedIn: [
    {
      name: 'Lesson',
      component: LessonScreen,
      requiresChild: true,
      options: { fullScreenGestureEnabled: false },
    },
  ],
};
