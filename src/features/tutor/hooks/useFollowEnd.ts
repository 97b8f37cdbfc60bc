import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

// Within this distance of the end, the child is still reading the latest message.
const END_THRESHOLD_POINTS = 48;

interface FollowEndProps<Item> extends Pick<
  ScrollViewProps,
  'onScroll' | 'onLayout' | 'onContentSizeChange'
> {
  ref: RefObject<FlashListRef<Item> | null>;
}

/**
 * Returns list props that keep the end in view while text streams in or the keyboard opens.
 * Scrolling back stops this until the next item is added.
 */
export function useFollowEnd<Item>(itemCount: number): FollowEndProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFollowingRef = useRef(true);
  const lastOffsetRef = useRef(0);
  const [initialItemCount] = useState(itemCount);

  useEffect(() => {
    isFollowingRef.current = true;
  }, [itemCount]);

  function followContent(contentHeight: number): void {
    const list = listRef.current;
    const lastItemLayout = itemCount > 0 ? list?.getLayout(itemCount - 1) : undefined;
    if (!list || !lastItemLayout || !isFollowingRef.current) {
      return;
    }
    // An item taller than the list is read from its start.
    const offset = Math.min(contentHeight - list.getWindowSize().height, lastItemLayout.y);
    if (offset > lastOffsetRef.current) {
      // Opening a long thread shows its end at once.
      list.scrollToOffset({ offset, animated: itemCount > initialItemCount });
    }
  }

  return {
    ref: listRef,
    onLayout: () =>
      isFollowingRef.current && listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    onContentSizeChange: (_width, height) => followContent(height),
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const isNearEnd =
        contentSize.height - layoutMeasurement.height - contentOffset.y < END_THRESHOLD_POINTS;
      isFollowingRef.current =
        isNearEnd || (isFollowingRef.current && contentOffset.y >= lastOffsetRef.current);
      lastOffsetRef.current = contentOffset.y;
    },
  };
}
