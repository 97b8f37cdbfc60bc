import type { FeatureRoutes } from '@/navigation/types';

export const reviewRoutes: FeatureRoutes = {};
