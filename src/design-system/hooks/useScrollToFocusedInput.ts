import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

// Room for one line of the field's hint or error.
const BOTTOM_MARGIN_POINTS = 36;

interface FocusedInputScrollProps extends Pick<ScrollViewProps, 'innerViewRef' | 'onLayout'> {
  ref: RefObject<ScrollView | null>;
}

/** Returns ScrollView props that reveal the focused input after the keyboard has shrunk the viewport. */
export function useScrollToFocusedInput(): FocusedInputScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) {
        return;
      }
      // The callback does not run for an input outside this scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const offset = top + height + BOTTOM_MARGIN_POINTS - viewportHeightRef.current;
          if (offset > 0) {
            scrollViewRef.current?.scrollTo({ y: offset });
          }
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    onLayout: ({ nativeEvent }) => {
      viewportHeightRef.current = nativeEvent.layout.height;
    },
  };
}
