import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { Badge, palette } from '@/design-system';
import { usePlanQuery } from '@/services/plan/queries';

// About one question's worth of turns.
const LOW_TURN_COUNT = 5;

export function TutorHeader(): ReactElement {
  const { t } = useTranslation();
  const count = usePlanQuery().data?.tutorTurns.remaining;
  const turnsLeft = typeof count === 'number' && (
    <View accessible role="group" aria-label={t('tutor.turnsLeftLabel', { count })}>
      <Badge
        label={t('tutor.turnsLeft', { remaining: count })}
        tone="attention"
        backgroundColor={count > LOW_TURN_COUNT ? palette.white : undefined}
      />
    </View>
  );
  return <ScreenHeader title={t('tutor.title')} trailing={turnsLeft} />;
}
