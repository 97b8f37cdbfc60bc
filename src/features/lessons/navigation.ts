import type { FeatureRoutes } from '@/navigation/types';

export const lessonsRoutes: FeatureRoutes = {};
