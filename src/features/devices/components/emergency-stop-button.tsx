import type { ReactNode } from 'react';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DoubleTapGuardContext } from '@/components/ui/double-tap-guard';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useControllers } from '@/hooks/use-controllers';

/** The list is hidden from screen readers until the voice overlay's closing has been rendered. */
const FOCUS_DELAY_MS = 100;

export function EmergencyStopButton({ nodeId }: { nodeId: string }): ReactNode {
  const { t } = useTranslation();
  const { motion } = useControllers();
  const doubleTapGuard = use(DoubleTapGuardContext);
  const buttonRef = useRef<View>(null);
  const stopRun = (): void => motion.pressEmergencyStop(nodeId);

  // The gesture acts on touch-down, even while another finger is on the screen. `onPress` serves screen readers.
  const gesture = Gesture.LongPress().minDuration(0).withTestId('emergency-stop').runOnJS(true);
  gesture.onStart(stopRun);

  useEffect(() => doubleTapGuard?.unblockTaps(), [doubleTapGuard]);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (buttonRef.current)
        AccessibilityInfo.sendAccessibilityEvent(buttonRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Pressable
          ref={buttonRef}
          role="button"
          className="min-h-18 flex-row items-center justify-center gap-2.5 rounded-button bg-emergency px-4 py-2 shadow-alert active:opacity-80"
          onPress={stopRun}
        >
          <Icon name="emergencyStop" color="on-emergency" size={26} />
          <Text variant="subheading" color="on-emergency" className="shrink text-center">{t('motion.emergencyStop')}</Text>
        </Pressable>
      </View>
    </GestureDetector>
  );
}
