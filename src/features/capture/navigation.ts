import type { FeatureRoutes } from '@/navigation/types';

export const captureRoutes: FeatureRoutes = {};
