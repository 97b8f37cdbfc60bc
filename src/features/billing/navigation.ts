import Gem from 'lucide-react-native/icons/gem';

import type { FeatureRoutes } from '@/navigation/types';

import { EntitlementSync } from './components/EntitlementSync';
import { PaywallScreen } from './screens/PaywallScreen';
import { PlanScreen } from './screens/PlanScreen';

export const billingRoutes: FeatureRoutes = {
  signedIn: [{ name: 'Paywall', component: PaywallScreen, options: { animation: 'slide_from_bottom' } }],
  parentTabs: [{ name: 'Plan', component: PlanScreen, icon: Gem }],
  backgroundTasks: [EntitlementSync],
};
