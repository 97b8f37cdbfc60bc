import type { FeatureRoutes } from '@/navigation/types';

export const legalRoutes: FeatureRoutes = {};
