import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { type ASTNode, MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { MathText } from '@/components/maths/MathText';
import { Row, Stack, Text } from '@/design-system';

// Emphasis stays off because it would turn 3*4*5 into 345. Links and images are parsed only to be removed.
const PARSER = MarkdownIt('zero').enable(['list', 'newline', 'link', 'image']);
const BULLET = '•';

function getPlainText(node: ASTNode): string {
  switch (node.type) {
    case 'text':
      return node.content;
    case 'softbreak':
      return '\n';
    case 'image':
      return '';
    default:
      return node.children.map(getPlainText).join('');
  }
}

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  return list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + item.index}.` : BULLET;
}

// The library's own keys change with every parse, which would remount each paragraph for each token.
const RULES: RenderRules = {
  body: (_node, children) => <Stack gap="sm">{children}</Stack>,
  paragraph: (node, children) => <Stack key={node.index}>{children}</Stack>,
  bullet_list: (node, children) => (
    <Stack key={node.index} gap="xs">
      {children}
    </Stack>
  ),
  ordered_list: (node, children) => (
    <Stack key={node.index} gap="xs">
      {children}
    </Stack>
  ),
  list_item: (node, children, [list]) => (
    <Row key={node.index} gap="xs" align="flex-start">
      <Text variant="subheading" isSecondary>
        {getListMarker(node, list)}
      </Text>
      <Stack style={styles.listItemContent}>{children}</Stack>
    </Row>
  ),
  textgroup: (node) => (
    <MathText key={node.index} variant="subheading" weight="regular" expressionWeight="bold">
      {getPlainText(node)}
    </MathText>
  ),
  hardbreak: () => null,
  image: () => null,
  blocklink: () => null,
};

/** A tutor's reply: paragraphs, lists and typeset maths, and never a link or an image. */
export function ReplyMarkdown({ text }: { text: string }): ReactElement {
  return (
    <Markdown markdownit={PARSER} rules={RULES}>
      {text}
    </Markdown>
  );
}

const styles = StyleSheet.create({ listItemContent: { flexShrink: 1 } });
