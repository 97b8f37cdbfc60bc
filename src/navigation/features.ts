import { authRoutes } from '@/features/auth/navigation';
import { billingRoutes } from '@/features/billing/navigation';
import { captureRoutes } from '@/features/capture/navigation';
import { childrenRoutes } from '@/features/children/navigation';
import { homeRoutes } from '@/features/home/navigation';
import { legalRoutes } from '@/features/legal/navigation';
import { lessonsRoutes } from '@/features/lessons/navigation';
import { mistakesRoutes } from '@/features/mistakes/navigation';
import { parentRoutes } from '@/features/parent/navigation';
import { practiceRoutes } from '@/features/practice/navigation';
import { reportsRoutes } from '@/features/reports/navigation';
import { resultsRoutes } from '@/features/results/navigation';
import { reviewRoutes } from '@/features/review/navigation';
import { settingsRoutes } from '@/features/settings/navigation';
import { tutorRoutes } from '@/features/tutor/navigation';

import type { FeatureRoutes } from './types';

/** Tabs appear in this order, and each stack starts on its first route. */
export const FEATURES: FeatureRoutes[] = [
  authRoutes,
  childrenRoutes,
  homeRoutes,
  captureRoutes,
  resultsRoutes,
  tutorRoutes,
  lessonsRoutes,
  practiceRoutes,
  mistakesRoutes,
  parentRoutes,
  reportsRoutes,
  reviewRoutes,
  billingRoutes,
  settingsRoutes,
  legalRoutes,
];
