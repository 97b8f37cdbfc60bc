import type { FeatureRoutes } from '@/navigation/types';
import { ScanQueueRunner } from '@/services/scanQueue/ScanQueueRunner';

import { CaptureScreen } from './screens/CaptureScreen';
import { ProcessingScreen } from './screens/ProcessingScreen';

export const captureRoutes: FeatureRoutes = {
  signedIn: [
    {
      name: 'Capture',
      component: CaptureScreen,
      requiresChild: true,
      options: { animation: 'slide_from_bottom' },
    },
    { name: 'Processing', component: ProcessingScreen, requiresChild: true, options: { animation: 'fade' } },
  ],
  backgroundTasks: [ScanQueueRunner],
};
