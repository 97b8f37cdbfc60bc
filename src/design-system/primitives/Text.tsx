import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '../tokens/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  isSecondary?: boolean;
  align?: TextStyle['textAlign'];
}

// CJK radicals, punctuation and ideographs, and full-width forms. The group keeps runs in split()'s result.
const CHINESE_RUN = /([\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]+)/;

/** React Native takes one font family per node, so each Chinese run gets a nested node. */
function applyChineseFont(children: ReactNode, fontFamily: string): ReactNode {
  return Children.map(children, (child) =>
    typeof child === 'string'
      ? child.split(CHINESE_RUN).map((run, index) =>
          index % 2 === 0 ? (
            run
          ) : (
            <NativeText key={index} style={{ fontFamily }}>
              {run}
            </NativeText>
          ),
        )
      : child,
  );
}

/** A TextInput cannot mix families, so it takes the one that covers `text`. */
export function getInputFontFamily(text: string): string {
  return CHINESE_RUN.test(text) ? fontFamilies.regular.chinese : fontFamilies.regular.latin;
}

export function Text({
  variant = 'body',
  weight,
  color,
  isSecondary = false,
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { weight: variantWeight, ...size } = textVariants[variant];
  const families = fontFamilies[weight ?? variantWeight];
  const textColor = color ?? (isSecondary ? colors.secondaryText : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[size, { fontFamily: families.latin, color: textColor, textAlign: align }, style]}
      {...textProps}
    >
      {applyChineseFont(children, families.chinese)}
    </NativeText>
  );
}
