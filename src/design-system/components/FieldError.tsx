import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text, type TextProps } from '../primitives/Text';
import { tones } from '../tokens/colors';

interface FieldErrorProps extends Pick<TextProps, 'align'> {
  message: string;
}

export function FieldError({ message, align }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" weight="bold" align={align} color={tones.incorrect.text}>
      {message}
    </Text>
  );
}
