import type { FeatureRoutes, StackRoute } from '@/navigation/types';

import { LegalScreen } from './screens/LegalScreen';

const legalRoute: StackRoute<'Legal'> = { name: 'Legal', component: LegalScreen };

export const legalRoutes: FeatureRoutes = { signedOut: [legalRoute], signedIn: [legalRoute] };
