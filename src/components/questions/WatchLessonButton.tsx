import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useIsCompact } from '@/design-system';
import { useAreLessonsLocked } from '@/services/plan/queries';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';
import type { Question } from '@/services/scans/types';

/** Opens the lesson of `topic`, through the paywall if the plan has no lessons. Absent if there is none. */
export function WatchLessonButton({ topic }: Pick<Question, 'topic'>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const isLocked = useAreLessonsLocked();
  const isCompact = useIsCompact();
  if (!topic?.hasLesson) {
    return null;
  }
  const openLesson = (): void => navigation.navigate('Lesson', { topicCode: topic.code });
  return (
    <Button
      variant="secondary"
      isSmall={isCompact}
      icon={isLocked ? Lock : CirclePlay}
      label={t('lessons.watch')}
      onPress={isLocked ? () => openPaywall('lessons', openLesson) : openLesson}
    />
  );
}
