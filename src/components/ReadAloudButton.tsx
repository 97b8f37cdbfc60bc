import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, palette, tones } from '@/design-system';
import { useLocale } from '@/services/i18n/useLocale';
import { useSpeech } from '@/services/speech/useSpeech';

import { convertLinesToUtterances } from './maths/convertToUtterance';

interface ReadAloudButtonProps {
  /** Prose with maths notation. Each line is read in its own language. */
  text: string;
  label?: string;
}

export function ReadAloudButton({ text, label }: ReadAloudButtonProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isSpeaking, startSpeaking, stopSpeaking } = useSpeech();
  return isSpeaking ? (
    <IconButton
      icon={Square}
      label={t('results.readAloud.stop')}
      color={palette.white}
      backgroundColor={tones.accent.solid}
      onPress={stopSpeaking}
    />
  ) : (
    <IconButton
      icon={Volume2}
      label={label ?? t('results.readAloud.start')}
      color={tones.accent.text}
      backgroundColor={tones.accent.tint}
      disabled={text.trim() === ''}
      onPress={() => startSpeaking(convertLinesToUtterances(text, locale))}
    />
  );
}
