import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Text } from '@/design-system';
import type { Plan } from '@/services/api/types';
import { useChildrenQuery } from '@/services/children/queries';

export function PlanCoverage({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useChildrenQuery().data ?? [];
  const archivedCount = profiles.filter(({ archived }) => archived).length;
  return (
    <ListGroup>
      <ListRow
        icon={Users}
        label={t('parent.children.title')}
        hint={archivedCount > 0 ? t('billing.plan.readOnlyCount', { count: archivedCount }) : undefined}
        trailing={
          <Text variant="caption" isSecondary>
            {t('billing.plan.usage', { used: profiles.length - archivedCount, limit: plan.childLimit })}
          </Text>
        }
        onPress={() => navigation.navigate('ManageChildren')}
      />
      <ListRow
        icon={CirclePlay}
        label={t('billing.plan.lessons')}
        trailing={
          <Text variant="caption" isSecondary>
            {t(plan.hasLessons ? 'billing.plan.lessonsIncluded' : 'billing.plan.lessonsExcluded')}
          </Text>
        }
      />
    </ListGroup>
  );
}
