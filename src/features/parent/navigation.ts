import type { FeatureRoutes } from '@/navigation/types';

export const parentRoutes: FeatureRoutes = {};
