import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes on the focused screen.
 * `aria-live` cannot do this: iOS ignores it, and on Android it works only on a View.
 */
export function useAnnouncement(message: string | undefined): void {
  // The context is absent on the screens outside a navigator.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
