import type { FeatureRoutes } from '@/navigation/types';

import { ChildFormScreen } from './screens/ChildFormScreen';
import { ProfilePickerScreen } from './screens/ProfilePickerScreen';

export const childrenRoutes: FeatureRoutes = {
  signedIn: [
    { name: 'ProfilePicker', component: ProfilePickerScreen },
    { name: 'ChildForm', component: ChildFormScreen },
  ],
};
