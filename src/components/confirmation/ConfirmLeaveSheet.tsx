import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmLeaveSheetProps {
  hasUnsavedWork: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before any way of leaving the screen, Android's back button included. */
export function ConfirmLeaveSheet({ hasUnsavedWork, ...labels }: ConfirmLeaveSheetProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      {...labels}
      isVisible={blockedAction !== null}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
