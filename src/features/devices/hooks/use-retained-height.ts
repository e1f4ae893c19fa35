import type { ViewProps } from 'react-native';
import { useState } from 'react';
import { useAppStore } from '@/hooks/use-app-store';

/** Keeps a card at its expanded height during the hold that ended its run, so that the held pad stays under the finger. */
export function useRetainedHeight(isExpanded: boolean): Pick<ViewProps, 'style' | 'onLayout'> {
  const [expandedHeight, setExpandedHeight] = useState<number | null>(null);
  const isRetained = useAppStore('motion', ({ activeMotion }) => expandedHeight !== null && activeMotion?.kind === 'hold');
  if (expandedHeight !== null && !isExpanded && !isRetained)
    setExpandedHeight(null);

  return {
    style: isRetained && { minHeight: expandedHeight },
    onLayout(event) {
      if (isExpanded)
        setExpandedHeight(event.nativeEvent.layout.height);
    },
  };
}
