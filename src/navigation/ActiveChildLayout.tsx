import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { MascotScaleContext } from '@/design-system';
import { ActiveChildContext, isSecondaryGrade, useSelectedChild } from '@/services/children/activeChild';

const SECONDARY_MASCOT_SCALE = 0.72;

/** Provides the selected child, or returns to the profile picker once that child has been deleted. */
export function ActiveChildLayout({ children }: { children: ReactNode }): ReactElement | null {
  const navigation = useNavigation();
  const child = useSelectedChild();
  const mustSelectChild = useIsFocused() && !child;

  useEffect(() => {
    if (mustSelectChild) {
      navigation.dispatch(StackActions.popTo('ProfilePicker'));
    }
  }, [mustSelectChild, navigation]);

  if (!child) {
    return null;
  }
  return (
    <ActiveChildContext value={child}>
      <MascotScaleContext value={isSecondaryGrade(child.grade) ? SECONDARY_MASCOT_SCALE : 1}>
        {children}
      </MascotScaleContext>
    </ActiveChildContext>
  );
}
