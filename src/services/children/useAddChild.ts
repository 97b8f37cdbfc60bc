import { useNavigation } from '@react-navigation/native';

import { useChildrenQuery } from './queries';
import { usePlanQuery } from '../plan/queries';
import { useOpenPaywall } from '../plan/useOpenPaywall';

/** Returns an action that opens the child form, by way of the paywall when the plan has no room. */
export function useAddChild(): () => void {
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const childCount = useChildrenQuery().data?.length ?? 0;
  const childLimit = usePlanQuery().data?.childLimit ?? Infinity;
  const openForm = (): void => navigation.navigate('ChildForm');
  return childCount < childLimit ? openForm : () => openPaywall('children', openForm);
}
