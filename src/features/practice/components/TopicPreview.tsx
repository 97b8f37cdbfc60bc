import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Stack, Text, tones } from '@/design-system';
import { useTopicName } from '@/services/scans/useTopicName';
import type { PracticeTopic } from '@/services/worksheets/types';

interface TopicPreviewProps {
  topics: PracticeTopic[];
  chosenCount: number;
}

/** Topics beyond `chosenCount` stay listed, so that the controls above do not move under the finger. */
export function TopicPreview({ topics, chosenCount }: TopicPreviewProps): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useTopicName();
  return (
    <Card isRow testID="topic-preview">
      <Stack gap="xs">
        {topics.map(({ topic, reason }, index) => {
          const isChosen = index < chosenCount;
          const Icon = isChosen ? Check : Minus;
          const noteTone = isChosen && reason === 'weak' ? tones.attention : tones.neutral;
          return (
            <Row key={topic.code} gap="xs">
              <Icon color={tones[isChosen ? 'correct' : 'neutral'].solid} size={18} strokeWidth={3} />
              <Stack flex={1}>
                <Text variant="caption" weight={isChosen ? 'bold' : 'regular'} isSecondary={!isChosen}>
                  {getTopicName(topic)}
                </Text>
              </Stack>
              <Text variant="footnote" weight="bold" color={noteTone.text}>
                {t(isChosen ? `practice.reason.${reason}` : 'practice.reason.leftOut')}
              </Text>
            </Row>
          );
        })}
      </Stack>
    </Card>
  );
}
