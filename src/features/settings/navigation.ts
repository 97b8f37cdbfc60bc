import Settings from 'lucide-react-native/icons/settings';

import type { FeatureRoutes } from '@/navigation/types';
import { RecentResultsSaver } from '@/services/offline/RecentResultsSaver';

import { LocaleSync } from './components/LocaleSync';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes: FeatureRoutes = {
  parentTabs: [{ name: 'Settings', component: SettingsScreen, icon: Settings }],
  parentStack: [{ name: 'DeleteAccount', component: DeleteAccountScreen }],
  backgroundTasks: [LocaleSync, RecentResultsSaver],
};
