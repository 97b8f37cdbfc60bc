import type { FeatureRoutes } from '@/navigation/types';

export const mistakesRoutes: FeatureRoutes = {};
