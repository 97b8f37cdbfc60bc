import type { FeatureRoutes } from '@/navigation/types';

import { ManageScansScreen } from './screens/ManageScansScreen';
import { ReviewScreen } from './screens/ReviewScreen';

export const reviewRoutes: FeatureRoutes = {
  parentStack: [
    { name: 'Review', component: ReviewScreen },
    { name: 'ManageScans', component: ManageScansScreen },
  ],
};
