import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Row, Text, type TextProps } from '@/design-system';

import { flattenGroups } from './lineBreaks';
import type { FractionNode, MathNode } from './types';

/** Sizes are in points, with the system font scale already applied. */
export interface MathFont {
  size: number;
  lineHeight: number;
  weight: TextProps['weight'];
  color: string;
}

interface MathTermProps {
  nodes: MathNode[];
  font: MathFont;
}

const FRACTION_SCALE = 0.82;
const EXPONENT_SCALE = 0.66;
// Nested scripts stop shrinking here to stay legible.
const MIN_FONT_SIZE_POINTS = 10;
const NO_BREAK_SPACE = '\u00A0';

function scaleFont(font: MathFont, scale: number): MathFont {
  const size = Math.max(font.size * scale, MIN_FONT_SIZE_POINTS);
  return { ...font, size, lineHeight: size * 1.25 };
}

function getStrokeWidth(font: MathFont): number {
  return font.size / (font.weight === 'bold' ? 10 : 13);
}

function mergeText(nodes: MathNode[]): MathNode[] {
  const merged: MathNode[] = [];
  for (const node of nodes) {
    const previous = merged.at(-1);
    if (previous && 'text' in previous && 'text' in node) {
      merged.splice(-1, 1, { kind: 'other', text: previous.text + node.text });
    } else {
      merged.push(node);
    }
  }
  return merged;
}

function Glyphs({ text, font }: { text: string; font: MathFont }): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      weight={font.weight}
      color={font.color}
      style={[styles.glyphs, { fontSize: font.size, lineHeight: font.lineHeight }]}
    >
      {/* Native text layout may leave an ordinary trailing space out of the width. */}
      {text.replace(/\s/g, NO_BREAK_SPACE)}
    </Text>
  );
}

function Blank({ font }: { font: MathFont }): ReactElement {
  const { size, color } = font;
  const box = { width: size * 1.4, height: size * 1.05, borderRadius: size / 4, margin: size / 10 };
  return <View style={[styles.blank, box, { borderWidth: getStrokeWidth(font), borderColor: color }]} />;
}

function Fraction({ fraction, font }: { fraction: FractionNode; font: MathFont }): ReactElement {
  const partFont = scaleFont(font, FRACTION_SCALE);
  const overhang = font.size / 8;
  const height = getStrokeWidth(font);
  const bar = { height, borderRadius: height, marginHorizontal: -overhang, backgroundColor: font.color };
  return (
    <>
      {fraction.whole !== undefined && <Glyphs text={fraction.whole} font={font} />}
      <View style={[styles.fraction, { paddingHorizontal: overhang * 1.6 }]}>
        <MathTerm nodes={fraction.numerator} font={partFont} />
        <View style={[styles.bar, bar]} />
        <MathTerm nodes={fraction.denominator} font={partFont} />
      </View>
    </>
  );
}

function Root({ nodes, font }: MathTermProps): ReactElement {
  const strokeWidth = getStrokeWidth(font);
  return (
    <Row align="stretch">
      <View style={{ width: font.size * 0.6 }}>
        <Svg width="100%" height="100%" viewBox="0 0 12 24" preserveAspectRatio="none" style={styles.radical}>
          <Path
            d="M0.5 15 3 13 6.5 22 11.5 0.5"
            fill="none"
            stroke={font.color}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
      <View
        style={[
          styles.radicand,
          { borderTopWidth: strokeWidth, borderColor: font.color, minHeight: font.size },
        ]}
      >
        <MathTerm nodes={nodes} font={scaleFont(font, 1)} />
      </View>
    </Row>
  );
}

/** Draws `nodes` on one line. Centring them puts fraction bars level with the operators. */
export function MathTerm({ nodes, font }: MathTermProps): ReactElement {
  return (
    <Row style={styles.term}>
      {mergeText(flattenGroups(nodes)).map((node, index) => {
        if ('text' in node) {
          return <Glyphs key={index} text={node.text} font={font} />;
        }
        switch (node.kind) {
          case 'blank':
            return <Blank key={index} font={font} />;
          case 'fraction':
            return <Fraction key={index} fraction={node} font={font} />;
          case 'root':
            return <Root key={index} nodes={node.children} font={font} />;
          default:
            return (
              <View key={index} style={{ paddingBottom: font.size * 0.6 }}>
                <MathTerm nodes={node.children} font={scaleFont(font, EXPONENT_SCALE)} />
              </View>
            );
        }
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  term: { maxWidth: '100%' },
  glyphs: { flexShrink: 1 },
  blank: { opacity: 0.4 },
  fraction: { alignItems: 'center', paddingVertical: 1 },
  bar: { alignSelf: 'stretch' },
  radical: { position: 'absolute' },
  radicand: { paddingHorizontal: 2 },
});
