import type { PropsWithChildren, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';
import { BackgroundGlow } from './background-glow';
import { BottomFade } from './bottom-fade';
import { IconButton } from './button';
import { Text } from './text';
import { useIsCompact } from './use-is-compact';

/** Room between the caret and the keyboard, for the field's error message. */
const KEYBOARD_OFFSET = 72;

/** The background of a screen, and a column of readable width inside the safe area. */
export function Screen({ hasTabBar = false, children }: PropsWithChildren<{ hasTabBar?: boolean }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View testID="screen" className="flex-1 bg-background">
      <BackgroundGlow />
      <View
        className="w-full max-w-xl flex-1 self-center"
        style={{ paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }}
      >
        {children}
      </View>
    </View>
  );
}

type HeaderProps = PropsWithChildren<{ title?: string; onBack?: () => void; action?: ReactNode }>;

export function ScreenHeader({ title, onBack, action, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="size-12">{onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}</View>
      <View className="flex-1">
        {children ?? <Text variant="cardTitle" role="heading" numberOfLines={3} className="text-center">{title}</Text>}
      </View>
      <View className="min-w-12">{action}</View>
    </View>
  );
}

/** The large heading at the top of a screen's content. */
export function ScreenTitle({ className, children }: { className?: string; children: string }): ReactNode {
  const isCompact = useIsCompact();
  return <Text variant={isCompact ? 'heading' : 'title'} role="heading" className={className}>{children}</Text>;
}

/** The scrolling part of a screen. It keeps the focused field above the keyboard. */
export function ScreenBody({ className, children, ...scrollViewProps }: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      {...scrollViewProps}
    >
      <View className={cn('grow gap-3 px-4 pt-2 pb-4', className)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="gap-1 px-4 pt-1 pb-3">
      <BottomFade className="-top-4 h-4" />
      {children}
    </View>
  );
}
