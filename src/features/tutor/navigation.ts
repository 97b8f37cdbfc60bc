import type { FeatureRoutes } from '@/navigation/types';

export const tutorRoutes: FeatureRoutes = {};
