import type { Subject } from '@/services/scans/subjects';

export const LINE_THICKNESS = 2.5;
export const POINT_SIZE = 8;

/** Each subject's line differs in shape as well as in colour. */
export const LINE_STYLES: Record<Subject, { pointShape: 'circular' | 'rectangular'; dashes?: number[] }> = {
  maths: { pointShape: 'circular' },
  english: { pointShape: 'rectangular' },
  chinese: { pointShape: 'circular', dashes: [3, 3] },
};
