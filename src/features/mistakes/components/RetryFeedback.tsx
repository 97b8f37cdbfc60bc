import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/maths/MathText';
import {
  Button,
  Mascot,
  Row,
  spacing,
  Stack,
  Text,
  tones,
  useAnnouncement,
  useIsCompact,
  useTheme,
} from '@/design-system';

import type { Mistake } from '../types';

// After this many wrong tries the worked solution is offered, so that no child stays stuck.
const TRY_COUNT_BEFORE_STEPS = 2;

interface RetryFeedbackProps {
  mistake: Mistake;
  hint: string | null;
  wrongTryCount: number;
}

export function RetryFeedback({ mistake, hint, wrongTryCount }: RetryFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const { card } = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const offersSteps = wrongTryCount >= TRY_COUNT_BEFORE_STEPS;
  const title = t(offersSteps ? 'mistakes.fix.tricky' : 'mistakes.fix.notYet');
  useAnnouncement(title);
  return (
    <Row role="alert" gap="sm" style={[styles.panel, { borderRadius: card.rowRadius }]}>
      {!isCompact && <Mascot expression="think" size={64} isAnimated />}
      <Stack flex={1}>
        <Text variant={isCompact ? 'body' : 'subheading'} weight="bold" color={tones.attention.text}>
          {title}
        </Text>
        {offersSteps ? (
          <Button
            variant="link"
            icon={Lightbulb}
            label={t('mistakes.fix.seeSteps')}
            onPress={() =>
              navigation.navigate('Question', { scanId: mistake.scanId, questionId: mistake.id })
            }
            style={styles.link}
          />
        ) : (
          <MathText variant="caption">{hint ?? t('mistakes.fix.defaultHint')}</MathText>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: tones.attention.tint,
  },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
