import type { PropsWithChildren, ReactNode } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppStore } from '@/hooks/use-app-store';
import { usePadScrollHandlers } from '@/hooks/use-pad-scroll-handlers';
import { selectIsRunActive, selectPriorityNodeId } from '@/stores/motion-state';
import { PriorityCardContext } from './priority-card-context';

const CARD_MARGIN = 12;

/** Scrolls the Device List. It brings a running card into view, and cannot be scrolled until the run ends. */
export function CardScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollHandlers = usePadScrollHandlers();
  const tabBarHeight = useBottomTabBarHeight();
  const priorityNodeId = useAppStore('motion', selectPriorityNodeId);
  const isRunning = useAppStore('motion', selectIsRunActive);
  const [viewportHeight, setViewportHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const priorityCardRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  const revealPriorityCard = useCallback(() => {
    if (!contentRef.current)
      return;
    priorityCardRef.current?.measureLayout(contentRef.current, (_x, cardTop, _width, cardHeight) => {
      const maxOffset = cardTop - CARD_MARGIN;
      const minOffset = cardTop + cardHeight + CARD_MARGIN + tabBarHeight - viewportHeight;
      // If the card is taller than the viewport, its bottom wins, because emergency stop is there.
      const offset = Math.max(0, minOffset, Math.min(scrollOffsetRef.current, maxOffset));
      if (Math.abs(offset - scrollOffsetRef.current) >= 1)
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, [tabBarHeight, viewportHeight]);

  useEffect(revealPriorityCard, [revealPriorityCard, priorityNodeId, isRunning]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollHandlers.onScroll();
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    // A screen reader scrolls to its focus even when scrolling is disabled.
    if (isRunning)
      revealPriorityCard();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="device-list"
      scrollEnabled={!isRunning}
      scrollEventThrottle={16}
      contentContainerClassName="grow"
      {...scrollHandlers}
      onScroll={handleScroll}
      onContentSizeChange={revealPriorityCard}
      onLayout={(event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="grow gap-3 px-4 pt-2"
        style={{ paddingBottom: tabBarHeight + CARD_MARGIN }}
      >
        <PriorityCardContext value={priorityCardRef}>{children}</PriorityCardContext>
      </View>
    </ScrollView>
  );
}
