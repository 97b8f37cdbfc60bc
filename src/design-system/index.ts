export { Avatar } from './components/Avatar';
export { Badge } from './components/Badge';
export { Button } from './components/Button';
export { Card } from './components/Card';
export { Chip } from './components/Chip';
export { FieldError } from './components/FieldError';
export { ICON_BUTTON_SIZE, IconButton } from './components/IconButton';
export { ListGroup, ListRow } from './components/ListGroup';
export { Notice } from './components/Notice';
export { ProgressBar } from './components/ProgressBar';
export { ScoreRing } from './components/ScoreRing';
export { Screen, ScreenBannerContext } from './components/Screen';
export { SegmentedControl, type SegmentedControlProps } from './components/SegmentedControl';
export { SelectionMark } from './components/SelectionMark';
export { Sheet } from './components/Sheet';
export { Skeleton } from './components/Skeleton';
export { StateView } from './components/StateView';
export { TextField } from './components/TextField';
export { useAnnouncement } from './hooks/useAnnouncement';
export { Mascot, type MascotExpression, MascotScaleContext } from './mascot/Mascot';
export { Sparkle } from './mascot/Sparkle';
export { Pressable } from './primitives/Pressable';
export { Row, Stack } from './primitives/Stack';
export { getInputFontFamily, Text, type TextProps } from './primitives/Text';
export { ThemeContext, useTheme } from './theme/ThemeContext';
export { childTheme, parentTheme } from './theme/themes';
export { useIsCompact } from './theme/useIsCompact';
export { cameraColors } from './tokens/camera';
export { avatarColors, palette, subjectColors, type Tone, tones } from './tokens/colors';
export { MIN_TOUCH_SIZE, PILL_RADIUS, SCREEN_PADDING, shadows, spacing } from './tokens/layout';
export {
  fontAssets,
  fontFamilies,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from './tokens/typography';
