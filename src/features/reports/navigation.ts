import type { FeatureRoutes } from '@/navigation/types';

export const reportsRoutes: FeatureRoutes = {};
