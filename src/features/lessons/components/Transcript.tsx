import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReadAloudButton } from '@/components/ReadAloudButton';
import { Card, Mascot, MIN_TOUCH_SIZE, Pressable, Row, spacing, Text, tones } from '@/design-system';
import { useLocale } from '@/services/i18n/useLocale';

import { keepCalculationsTogether, splitSpokenLines } from '../captions';
import type { Caption } from '../types';

interface TranscriptProps {
  captions: Caption[];
  currentCaption: Caption | undefined;
  onSeek: (seconds: number) => void;
}

export function Transcript({ captions, currentCaption, onSeek }: TranscriptProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const spokenText = captions.flatMap(({ text }) => splitSpokenLines(text, locale)).join('\n');
  return (
    <Card>
      <Row gap="xs">
        <Mascot size={48} />
        <Text role="heading" variant="heading" style={styles.title}>
          {t('lessons.transcript.title')}
        </Text>
        <ReadAloudButton label={t('lessons.transcript.readAloud')} text={spokenText} />
      </Row>
      {captions.map((caption, index) => (
        <Fragment key={caption.startSeconds}>
          {caption.section !== captions[index - 1]?.section && (
            <Text role="heading" weight="bold" color={tones.accent.text} style={styles.section}>
              {t(`lessons.section.${caption.section}`)}
            </Text>
          )}
          <Pressable
            accessibilityHint={t('lessons.transcript.seekHint')}
            onPress={() => onSeek(caption.startSeconds)}
            style={[styles.caption, caption === currentCaption && styles.currentCaption]}
          >
            <Text>{keepCalculationsTogether(caption.text)}</Text>
          </Pressable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  section: { marginTop: spacing.sm, marginBottom: spacing.xxs, marginHorizontal: spacing.xxs },
  caption: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: -spacing.xxs,
    padding: spacing.xs,
    borderRadius: spacing.sm,
  },
  currentCaption: { backgroundColor: tones.accent.tint },
});
