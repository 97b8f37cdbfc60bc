import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToUtterance } from '@/components/maths/convertToUtterance';
import { IconButton, palette, tones } from '@/design-system';
import { useLocale } from '@/services/i18n/useLocale';
import { useSpeech } from '@/services/speech/useSpeech';

import { splitSpokenLines } from '../captions';

interface NarrationButtonProps {
  /** The caption on screen; undefined while the video is not playing. */
  captionText: string | undefined;
}

/** While switched on, speaks each caption as it appears. */
export function NarrationButton({ captionText }: NarrationButtonProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { startSpeaking, stopSpeaking } = useSpeech();
  const [isEnabled, setIsEnabled] = useState(false);
  const spokenText = isEnabled ? captionText : undefined;

  const updateSpeech = useEffectEvent((text: string | undefined) => {
    if (text === undefined) {
      stopSpeaking();
    } else {
      startSpeaking(splitSpokenLines(text, locale).map((line) => convertToUtterance(line, locale)));
    }
  });
  useEffect(() => updateSpeech(spokenText), [spokenText]);

  return (
    <IconButton
      icon={isEnabled ? Volume2 : VolumeX}
      label={t(isEnabled ? 'lessons.controls.stopNarration' : 'lessons.controls.startNarration')}
      color={isEnabled ? palette.white : undefined}
      backgroundColor={isEnabled ? tones.accent.solid : undefined}
      onPress={() => setIsEnabled(!isEnabled)}
    />
  );
}
