import PencilLine from 'lucide-react-native/icons/pencil-line';

import type { FeatureRoutes } from '@/navigation/types';

import { PracticeScreen } from './screens/PracticeScreen';
import { WorksheetScreen } from './screens/WorksheetScreen';

export const practiceRoutes: FeatureRoutes = {
  childTabs: [{ name: 'Practice', component: PracticeScreen, icon: PencilLine }],
  signedIn: [{ name: 'Worksheet', component: WorksheetScreen, requiresChild: true }],
};
