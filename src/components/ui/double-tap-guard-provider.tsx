import type { PropsWithChildren, ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { DoubleTapGuard } from './double-tap-guard';
import type { Deadline } from '@/lib/time';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createDeadline, getRemainingMs } from '@/lib/time';
import { DoubleTapGuardContext } from './double-tap-guard';

const DOUBLE_TAP_INTERVAL_MS = 500;
const BLOCKED_AREA_SIZE = 64;

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none', overflow: 'hidden' } });

type Tap = { x: number; y: number; deadline: Deadline };

/**
 * A double tap must not confirm a sheet or press a pad that its first tap revealed.
 * Only the area under the finger is blocked, so a deliberate tap elsewhere is never delayed.
 */
export function DoubleTapGuardProvider({ children }: PropsWithChildren): ReactNode {
  const rootRef = useRef<View>(null);
  const lastTapRef = useRef<Tap | null>(null);
  const [blockedTap, setBlockedTap] = useState<Tap | null>(null);

  const guard = useMemo((): DoubleTapGuard => ({
    blockLastTap() {
      if (lastTapRef.current && getRemainingMs(lastTapRef.current.deadline) > 0)
        setBlockedTap(lastTapRef.current);
    },
    unblockTaps() {
      lastTapRef.current = null;
      setBlockedTap(null);
    },
  }), []);

  useEffect(() => {
    if (!blockedTap)
      return;
    const timer = setTimeout(() => setBlockedTap(null), getRemainingMs(blockedTap.deadline));
    return () => clearTimeout(timer);
  }, [blockedTap]);

  /** Returns `false`, which leaves the touch to the control. */
  function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const deadline = createDeadline(DOUBLE_TAP_INTERVAL_MS);
    rootRef.current?.measure((_x, _y, _width, _height, rootX, rootY) => {
      lastTapRef.current = { x: pageX - rootX, y: pageY - rootY, deadline };
    });
    return false;
  }

  function restartInterval(): void {
    lastTapRef.current &&= { ...lastTapRef.current, deadline: createDeadline(DOUBLE_TAP_INTERVAL_MS) };
  }

  return (
    <View ref={rootRef} className="flex-1" onStartShouldSetResponderCapture={recordTap} onTouchEnd={restartInterval}>
      <DoubleTapGuardContext value={guard}>{children}</DoubleTapGuardContext>
      {blockedTap && <BlockedArea {...blockedTap} />}
    </View>
  );
}

function BlockedArea({ x, y }: Tap): ReactNode {
  const style = {
    width: BLOCKED_AREA_SIZE,
    height: BLOCKED_AREA_SIZE,
    marginStart: x - BLOCKED_AREA_SIZE / 2,
    marginTop: y - BLOCKED_AREA_SIZE / 2,
  };
  // On Android, gestures pass through a transparent view that has no gesture of its own.
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { direction: 'ltr' }]}>
      <GestureDetector gesture={Gesture.Tap()}><View collapsable={false} style={style} /></GestureDetector>
    </View>
  );
}
