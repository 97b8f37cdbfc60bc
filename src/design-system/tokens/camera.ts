import { palette } from './colors';

/** The colours of Capture, the one dark screen, and of the scan line that follows it. */
export const cameraColors = {
  background: '#221C26',
  backgroundGradient: ['#221C26', '#382C2E', '#221C26'],
  viewfinder: '#17131B',
  guide: palette.green,
  control: '#4E464E',
  label: 'rgba(20, 16, 22, 0.78)',
  text: palette.white,
  secondaryText: '#D9D2DE',
  emptySlot: '#8F8790',
  scanTrailGradient: ['rgba(108, 226, 182, 0)', 'rgba(108, 226, 182, 0.55)'],
} as const;
