import type { ReactElement } from 'react';

import { palette, Row, Text } from '@/design-system';

import { Bubble } from './Bubble';

/** Shows exactly what the child typed: no Markdown and no typesetting. */
export function ChildMessage({ text }: { text: string }): ReactElement {
  return (
    <Row justify="flex-end">
      <Bubble sender="child">
        <Text variant="subheading" weight="regular" color={palette.white}>
          {text}
        </Text>
      </Bubble>
    </Row>
  );
}
