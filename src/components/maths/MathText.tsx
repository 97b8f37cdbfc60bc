import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, Row, Text, type TextProps, textVariants, useTheme } from '@/design-system';
import { useLocale } from '@/services/i18n/useLocale';

import { convertToUtterance } from './convertToUtterance';
import { flattenGroups, splitIntoPhrases } from './lineBreaks';
import { type MathFont, MathTerm } from './MathTerm';
import { parseMath } from './parseMath';
import type { MathNode } from './types';

interface MathTextProps extends Pick<TextProps, 'variant' | 'weight' | 'color' | 'isSecondary' | 'testID'> {
  children: string;
  /** The weight of expressions, where it differs from that of the words around them. */
  expressionWeight?: TextProps['weight'];
  style?: StyleProp<ViewStyle>;
}

function isProse(nodes: MathNode[]): boolean {
  return flattenGroups(nodes).every((node) => 'text' in node && node.kind !== 'operator');
}

interface TypesetLineProps {
  line: string;
  nodes: MathNode[];
  font: MathFont;
  expressionFont: MathFont;
}

/** Lays phrases out with flexbox, because a view inside native text does not grow its line. */
function TypesetLine({ line, nodes, font, expressionFont }: TypesetLineProps): ReactElement {
  const label = convertToUtterance(line, useLocale()).text;
  return (
    <Row canWrap accessible role="math" aria-label={label}>
      {splitIntoPhrases(nodes).map((phrase, phraseIndex) => (
        <Row key={phraseIndex} canWrap style={styles.phrase}>
          {phrase.map((term, termIndex) => (
            <MathTerm key={termIndex} nodes={term} font={isProse(phrase.flat()) ? font : expressionFont} />
          ))}
        </Row>
      ))}
    </Row>
  );
}

/** English or Chinese text in which the server's maths notation is typeset. */
export const MathText = memo(function MathText({
  children,
  variant = 'body',
  weight = textVariants[variant].weight,
  expressionWeight = weight,
  color,
  isSecondary = false,
  style,
  testID,
}: MathTextProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const font: MathFont = {
    size: textVariants[variant].fontSize * fontScale,
    lineHeight: textVariants[variant].lineHeight * fontScale,
    weight,
    color: color ?? (isSecondary ? colors.secondaryText : colors.text),
  };
  const expressionFont = { ...font, weight: expressionWeight };
  return (
    <View style={[styles.container, style]} testID={testID}>
      {children.split('\n').map((line, index) => {
        const nodes = parseMath(line);
        return isProse(nodes) ? (
          <Text key={index} variant={variant} weight={weight} color={font.color}>
            {line}
          </Text>
        ) : (
          <TypesetLine key={index} line={line} nodes={nodes} font={font} expressionFont={expressionFont} />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({ container: { flexShrink: 1 }, phrase: { maxWidth: '100%' } });
