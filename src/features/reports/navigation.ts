import ChartLine from 'lucide-react-native/icons/chart-line';

import type { FeatureRoutes } from '@/navigation/types';

import { ReportsScreen } from './screens/ReportsScreen';

export const reportsRoutes: FeatureRoutes = {
  parentTabs: [{ name: 'Reports', component: ReportsScreen, icon: ChartLine }],
};
