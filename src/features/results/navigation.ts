import type { FeatureRoutes } from '@/navigation/types';

export const resultsRoutes: FeatureRoutes = {};
