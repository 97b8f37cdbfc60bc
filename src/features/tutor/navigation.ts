import type { FeatureRoutes } from '@/navigation/types';

import { TutorScreen } from './screens/TutorScreen';

export const tutorRoutes: FeatureRoutes = {
  signedIn: [{ name: 'Tutor', component: TutorScreen, requiresChild: true }],
};
