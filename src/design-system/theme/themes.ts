import type { ViewStyle } from 'react-native';

import { palette } from '../tokens/colors';
import { PILL_RADIUS, shadows } from '../tokens/layout';
import type { TextVariant } from '../tokens/typography';

type ThemeColor =
  | 'background'
  | 'surface'
  | 'border'
  | 'track'
  | 'text'
  | 'secondaryText'
  | 'primary'
  | 'onPrimary'
  | 'primaryTint'
  | 'illustration'
  | 'placeholder';

export interface Theme {
  colors: Record<ThemeColor, string>;
  card: { radius: number; rowRadius: number; borderWidth: number; shadow?: string };
  button: { height: number; radius: number; labelVariant: TextVariant; shadow?: string };
  tabBar: { selectedColor: string; style: ViewStyle };
}

export const childTheme: Theme = {
  colors: {
    background: '#FFF5E6',
    surface: palette.white,
    border: '#EFDFC4',
    track: '#F3E6D0',
    text: palette.ink,
    secondaryText: '#5C4F77',
    placeholder: '#7A708F',
    primary: palette.coral,
    onPrimary: palette.ink,
    primaryTint: '#FFD9D3',
    illustration: palette.apricot,
  },
  card: { radius: 28, rowRadius: 22, borderWidth: 0, shadow: shadows.card },
  button: {
    height: 62,
    radius: PILL_RADIUS,
    labelVariant: 'heading',
    shadow: '0 4px 12px rgba(255, 111, 97, 0.3)',
  },
  tabBar: {
    selectedColor: palette.ink,
    style: {
      borderTopLeftRadius: 28,
      borderTopRightRadius: 28,
      boxShadow: '0 -2px 12px rgba(43, 33, 64, 0.05)',
    },
  },
};

export const parentTheme: Theme = {
  colors: {
    background: '#F5F5F2',
    surface: palette.white,
    border: '#E4E4E0',
    track: '#EAEAE6',
    text: palette.ink,
    secondaryText: '#5A5A66',
    placeholder: '#73737E',
    primary: palette.purple,
    onPrimary: palette.white,
    primaryTint: palette.purpleTint,
    illustration: palette.purpleTint,
  },
  card: { radius: 16, rowRadius: 16, borderWidth: 1 },
  button: { height: 54, radius: 14, labelVariant: 'subheading' },
  tabBar: { selectedColor: palette.purple, style: { borderTopWidth: 1, borderColor: '#E4E4E0' } },
};
