import type { FeatureRoutes } from '@/navigation/types';

export const practiceRoutes: FeatureRoutes = {};
