import type { FeatureRoutes } from '@/navigation/types';

import { ParentRelock } from './components/ParentRelock';
import { ChangePinScreen } from './screens/ChangePinScreen';
import { DeleteChildScreen } from './screens/DeleteChildScreen';
import { ManageChildrenScreen } from './screens/ManageChildrenScreen';

export const parentRoutes: FeatureRoutes = {
  parentStack: [
    { name: 'ChangePin', component: ChangePinScreen },
    { name: 'ManageChildren', component: ManageChildrenScreen },
    { name: 'DeleteChild', component: DeleteChildScreen },
  ],
  backgroundTasks: [ParentRelock],
};
