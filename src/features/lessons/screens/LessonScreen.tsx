import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Button, Screen, SCREEN_PADDING } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';

import { LockedNotice } from '../components/LessonNotices';
import { LessonPlayer } from '../components/LessonPlayer';
import { useLessonQuery } from '../hooks/useLessonQuery';

export function LessonScreen({ navigation, route }: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const videoSize = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const { query, isLocked } = useLessonQuery(route.params.topicCode);
  // A retry shows the loading state, and its result gets a new player.
  const lesson = query.isSuccess && query.fetchStatus === 'idle' ? query.data : undefined;

  return (
    <Screen
      header={<ScreenHeader title={query.data?.title ?? t('lessons.title')} />}
      footer={<Button variant="secondary" label={t('lessons.backToQuestion')} onPress={navigation.goBack} />}
    >
      {isLocked && <LockedNotice />}
      {lesson && (
        <LessonPlayer key={query.dataUpdatedAt} lesson={lesson} onRetry={() => void query.refetch()} />
      )}
      {!isLocked && !lesson && <QueryFallback query={query} skeletonHeights={[videoSize, 24, 72]} />}
    </Screen>
  );
}
