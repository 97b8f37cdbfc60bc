import { NotoSansHK_500Medium } from '@expo-google-fonts/noto-sans-hk/500Medium';
import { NotoSansHK_700Bold } from '@expo-google-fonts/noto-sans-hk/700Bold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const fontAssets = {
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  NotoSansHK_500Medium,
  NotoSansHK_700Bold,
};

export const fontFamilies = {
  regular: { latin: 'Nunito_600SemiBold', chinese: 'NotoSansHK_500Medium' },
  bold: { latin: 'Nunito_800ExtraBold', chinese: 'NotoSansHK_700Bold' },
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  display: { fontSize: 32, lineHeight: 40, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 31, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 27, weight: 'bold' },
  subheading: { fontSize: 18, lineHeight: 25, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  caption: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  footnote: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof textVariants;

// Beyond this system font scale, fixed-size controls cannot hold their labels.
export const MAX_FONT_SCALE = 1.5;
