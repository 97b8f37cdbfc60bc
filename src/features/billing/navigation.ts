import type { FeatureRoutes } from '@/navigation/types';

export const billingRoutes: FeatureRoutes = {};
