import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, Pressable, spacing, Text, tones } from '@/design-system';

interface ReplyActionProps {
  icon: LucideIcon;
  label: string;
  isLabelVisible: boolean;
  color: string;
  onPress: () => void;
}

function ReplyAction({ icon: Icon, label, isLabelVisible, color, onPress }: ReplyActionProps): ReactElement {
  return (
    <Pressable aria-label={label} onPress={() => onPress()} style={styles.action}>
      <Icon color={color} size={18} strokeWidth={2.2} />
      {isLabelVisible && (
        <Text variant="caption" weight="bold" color={color}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

export interface ReplyActionsProps {
  isSpeaking: boolean;
  isReported: boolean;
  onToggleSpeech: () => void;
  onReport: () => void;
}

export function ReplyActions({
  isSpeaking,
  isReported,
  onToggleSpeech,
  onReport,
}: ReplyActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ReplyAction
        icon={isSpeaking ? Square : Volume2}
        label={t(isSpeaking ? 'tutor.stopListening' : 'tutor.listen')}
        isLabelVisible
        color={tones.accent.text}
        onPress={onToggleSpeech}
      />
      <ReplyAction
        icon={isReported ? Check : Flag}
        label={t(isReported ? 'tutor.report.reported' : 'tutor.report.title')}
        isLabelVisible={isReported}
        color={tones.neutral.text}
        onPress={onReport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
