import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedInput } from './useScrollToFocusedInput';

const VIEWPORT_HEIGHT = 200;
const INPUT_HEIGHT = 54;

function showKeyboard({ inputTop }) {
  const scrollTo = jest.fn();
  const { ref, innerViewRef, onLayout } = renderHook(useScrollToFocusedInput).result.current;
  ref.current = { scrollTo };
  innerViewRef.current = {};
  onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 280, INPUT_HEIGHT),
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('scrolls to an input below the viewport', () => {
  expect(showKeyboard({ inputTop: 300 })).toHaveBeenCalledWith({ y: 190 });
});

test('does not scroll for an input inside the viewport', () => {
  expect(showKeyboard({ inputTop: 60 })).not.toHaveBeenCalled();
});
