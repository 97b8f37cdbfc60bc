import type { FeatureRoutes } from '@/navigation/types';

import { CodeScreen } from './screens/CodeScreen';
import { ContactScreen } from './screens/ContactScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const authRoutes: FeatureRoutes = {
  signedOut: [
    { name: 'Welcome', component: WelcomeScreen },
    { name: 'Contact', component: ContactScreen },
    { name: 'Code', component: CodeScreen },
  ],
};
