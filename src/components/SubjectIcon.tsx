import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';

import { palette, Stack, subjectColors, Text } from '@/design-system';

const GLYPHS = { english: 'Aa', chinese: '文' };

export function SubjectIcon({
  subject,
  size = 48,
}: {
  subject: keyof typeof subjectColors;
  size?: number;
}): ReactElement {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: subjectColors[subject].tint,
  };
  return (
    <Stack aria-hidden align="center" justify="center" style={tileStyle}>
      {subject === 'maths' ? (
        <Calculator color={palette.ink} size={size / 2} strokeWidth={2.2} />
      ) : (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
        >
          {GLYPHS[subject]}
        </Text>
      )}
    </Stack>
  );
}
