import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import {
  getInputFontFamily,
  ICON_BUTTON_SIZE,
  IconButton,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  Row,
  shadows,
  spacing,
  Stack,
  Text,
  textVariants,
  tones,
  useAnnouncement,
  useTheme,
} from '@/design-system';

import { setDraft, useDraftStore } from '../stores';

// In Unicode code points, as the server counts them.
const MAX_MESSAGE_LENGTH = 500;
const COUNTER_START_LENGTH = 400;
// This many characters fit on one line of the narrowest phone, even in Chinese.
const SINGLE_LINE_LENGTH = 10;

interface ComposerProps {
  questionId: string;
  isBusy: boolean;
  onSend: (text: string) => void;
}

export function Composer({ questionId, isBusy, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const draft = useDraftStore((drafts) => drafts[questionId] ?? '');
  const text = draft.trim();
  const length = [...text].length;
  // Pasted text is never cut: the child sees the excess and chooses what to remove.
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = length > 0 && !isTooLong && !isBusy;
  const validBorderColor = isFocused ? tones.accent.solid : colors.surface;
  const borderColor = isTooLong ? tones.incorrect.solid : validBorderColor;
  const counterText = t(isTooLong ? 'tutor.composer.tooLong' : 'tutor.composer.counter', {
    length,
    limit: MAX_MESSAGE_LENGTH,
  });
  useAnnouncement(isTooLong ? counterText : undefined);

  return (
    <Stack gap="xxs">
      {length >= COUNTER_START_LENGTH && (
        <Text
          variant="caption"
          weight="bold"
          align="right"

          color={isTooLong ? tones.incorrect.text : colors.secondaryText}
          style={styles.counter}
        >
          {counterText}
        </Text>
      )}
      <Row gap="xs" align="flex-end" style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          aria-label={t('tutor.composer.label')}
          placeholder={t('tutor.composer.placeholder')}
          placeholderTextColor={colors.placeholder}
          value={draft}
          multiline
          numberOfLines={draft.length <= SINGLE_LINE_LENGTH ? 1 : undefined}
          // Autocorrect would fix the very spelling that the child is practising.
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="send"
          submitBehavior="submit"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={(value) => setDraft(questionId, value)}
          onSubmitEditing={() => canSend && onSend(text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { color: colors.text, fontFamily: getInputFontFamily(draft || t('tutor.composer.placeholder')) },
          ]}
        />
        <IconButton
          icon={ArrowUp}
          label={t('tutor.composer.send')}
          backgroundColor={colors.primary}
          disabled={!canSend}
          onPress={() => onSend(text)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: spacing.md },
  frame: {
    borderWidth: 2,
    borderRadius: 30,
    padding: spacing.xxs,
    paddingLeft: spacing.md,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 2 * ICON_BUTTON_SIZE,
    marginVertical: (ICON_BUTTON_SIZE - MIN_TOUCH_SIZE) / 2,
    paddingVertical: (MIN_TOUCH_SIZE - textVariants.subheading.lineHeight) / 2,
    fontSize: textVariants.subheading.fontSize,
    // The frame's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
