import House from 'lucide-react-native/icons/house';

import type { FeatureRoutes } from '@/navigation/types';

import { HistoryScreen } from './screens/HistoryScreen';
import { HomeScreen } from './screens/HomeScreen';

export const homeRoutes: FeatureRoutes = {
  childTabs: [{ name: 'Home', component: HomeScreen, icon: House }],
  signedIn: [{ name: 'History', component: HistoryScreen, requiresChild: true }],
};
