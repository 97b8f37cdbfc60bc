import type { FeatureRoutes } from '@/navigation/types';

import { QuestionScreen } from './screens/QuestionScreen';
import { ResultScreen } from './screens/ResultScreen';

export const resultsRoutes: FeatureRoutes = {
  signedIn: [
    { name: 'Result', component: ResultScreen, requiresChild: true },
    { name: 'Question', component: QuestionScreen, requiresChild: true },
  ],
};
