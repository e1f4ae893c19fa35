import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { DirectionView } from '@/components/ui/direction-view';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/components/ui/use-is-compact';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/controllers/lock-controller';
import { AppLogo } from './app-logo';
import { PinKeypad } from './pin-keypad';

const dotStyle = tv({
  base: 'size-3.5 rounded-full border-2 border-muted',
  variants: { hasError: { true: 'border-error' }, isFilled: { true: 'border-accent-text bg-accent-text' } },
});

type Props = {
  step: 'unlock' | 'current' | 'new' | 'repeat';
  /** Replaces the step's explanation until the next digit is entered. */
  error?: string;
  isDisabled?: boolean;
  onSubmit: (pin: string) => void;
};

export function PinPrompt({ step, error, isDisabled = false, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [pin, setPin] = useState('');
  const hasError = error !== undefined && pin === '';
  const dotIndexes = Array.from({ length: Math.max(MIN_PIN_LENGTH, pin.length) }, (_, index) => index);

  function submitPin(): void {
    setPin('');
    onSubmit(pin);
  }

  return (
    <View className={`grow items-center justify-center ${isCompact ? 'gap-3' : 'gap-5'}`}>
      {!isCompact && (step === 'unlock' ? <AppLogo /> : <IconTile icon="lock" tone="solid" size="large" />)}
      <View className="gap-1.5 self-stretch">
        <Text variant={isCompact ? 'subheading' : 'heading'} role="heading" className="text-center">
          {t(`lock.steps.${step}.title`)}
        </Text>
        <Text
          color={hasError ? 'error' : 'muted'}
          weight={hasError ? 'semibold' : 'regular'}
          className={`text-center ${isDisabled ? 'tabular-nums' : ''}`}
        >
          {hasError ? error : t(`lock.steps.${step}.body`)}
        </Text>
      </View>
      {/* Digits and their keypad are not mirrored in right-to-left languages. */}
      <DirectionView direction="ltr" className={`items-center ${isCompact ? 'gap-6' : 'gap-8'}`}>
        <View accessible role="img" aria-label={t('lock.digitCount', { count: pin.length })} className="flex-row gap-3.5">
          {dotIndexes.map(index => <View key={index} className={dotStyle({ hasError, isFilled: index < pin.length })} />)}
        </View>
        <PinKeypad
          isDisabled={isDisabled}
          canConfirm={pin.length >= MIN_PIN_LENGTH}
          onDigit={digit => setPin(digits => `${digits}${digit}`.slice(0, MAX_PIN_LENGTH))}
          onDelete={() => setPin(digits => digits.slice(0, -1))}
          onConfirm={submitPin}
        />
      </DirectionView>
    </View>
  );
}
