import BookBookmark from 'lucide-react-native/icons/book-bookmark';

import type { FeatureRoutes } from '@/navigation/types';

import { FixMistakesScreen } from './screens/FixMistakesScreen';
import { MistakesScreen } from './screens/MistakesScreen';

export const mistakesRoutes: FeatureRoutes = {
  childTabs: [{ name: 'Mistakes', component: MistakesScreen, icon: BookBookmark }],
  signedIn: [
    {
      name: 'FixMistakes',
      component: FixMistakesScreen,
      requiresChild: true,
      options: { animation: 'slide_from_bottom' },
    },
  ],
};
