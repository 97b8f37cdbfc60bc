import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import type { ScreenProps } from '@/navigation/types';
import { useChildrenQuery } from '@/services/children/queries';

import { ChildForm } from '../components/ChildForm';

export function ChildFormScreen({ navigation, route }: ScreenProps<'ChildForm'>): ReactElement | null {
  const childId = route.params?.childId;
  const child = useChildrenQuery().data?.find(({ id }) => id === childId);
  const isDeleted = childId !== undefined && !child;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return isDeleted ? null : <ChildForm child={child} onClose={navigation.goBack} />;
}
