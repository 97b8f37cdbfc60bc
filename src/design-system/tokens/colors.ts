/** Colours that are the same in both themes. */
export const palette = {
  ink: '#2B2140',
  white: '#FFFFFF',
  coral: '#FF6F61',
  coralTint: '#FFB3A8',
  purple: '#6B4A9B',
  purpleTint: '#EFE8F7',
  blue: '#6FC1FF',
  green: '#6CE2B6',
  yellow: '#FFC857',
  apricot: '#FFE3B0',
  sand: '#DCC39A',
  amber: '#B87A0A',
  scrim: 'rgba(43, 33, 64, 0.55)',
} as const;

/** `solid` fills icons and bars, `tint` is a background, and `text` passes WCAG AA on the tint. */
export const tones = {
  correct: { solid: '#1F8A5B', tint: '#DDF7EB', text: '#14683F' },
  incorrect: { solid: '#D23B30', tint: '#FFE3DF', text: '#B42318' },
  attention: { solid: '#8A5A00', tint: '#FFEAC9', text: '#8A5A00' },
  accent: { solid: palette.purple, tint: palette.purpleTint, text: palette.purple },
  neutral: { solid: '#5C4F77', tint: '#E8E5F0', text: '#5C4F77' },
} as const;

export type Tone = keyof typeof tones;

export const subjectColors = {
  maths: { tint: '#BFE2FF', line: '#2A6FDB' },
  english: { tint: '#C5F1DD', line: '#1F8A5B' },
  chinese: { tint: '#FFD9D3', line: '#D2553B' },
} as const;

export const avatarColors = {
  blue: palette.blue,
  green: palette.green,
  yellow: palette.yellow,
  coral: '#FF9C8F',
  purple: '#C4A9F0',
  pink: '#FFB3D9',
} as const;
