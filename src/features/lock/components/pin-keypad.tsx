import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/components/ui/use-is-compact';

const DIGIT_ROWS = ['123', '456', '789'];

const keyStyle = tv({
  base: 'min-h-20 w-20 items-center justify-center rounded-full',
  variants: {
    variant: { digit: 'border border-border bg-card shadow-soft active:bg-accent-tint', plain: 'active:bg-translucent', primary: 'bg-accent' },
    isCompact: { true: 'min-h-14 w-18' },
    isDisabled: { true: 'opacity-40' },
  },
});

type KeyProps = PropsWithChildren<{
  variant: keyof typeof keyStyle.variants.variant;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}>;

function Key({ variant, label, isDisabled, onPress, children }: KeyProps): ReactNode {
  const className = keyStyle({ variant, isDisabled, isCompact: useIsCompact() });
  return (
    <SpringPressable aria-label={label} disabled={isDisabled} className={className} onPress={onPress}>{children}</SpringPressable>
  );
}

type Props = {
  isDisabled: boolean;
  canConfirm: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onConfirm: () => void;
};

export function PinKeypad({ isDisabled, canConfirm, onDigit, onDelete, onConfirm }: Props): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  const renderDigitKey = (digit: string): ReactNode => (
    <Key key={digit} variant="digit" label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)}>
      <Text variant={isCompact ? 'heading' : 'title'} weight="medium" language="en">{digit}</Text>
    </Key>
  );

  return (
    <View className={`items-center ${isCompact ? 'gap-2' : 'gap-4'}`}>
      {DIGIT_ROWS.map(row => <View key={row} className="flex-row gap-6">{[...row].map(renderDigitKey)}</View>)}
      <View className="flex-row gap-6">
        <Key variant="plain" label={t('lock.deleteDigit')} isDisabled={isDisabled} onPress={onDelete}>
          <Icon name="deleteDigit" size={28} />
        </Key>
        {renderDigitKey('0')}
        <Key variant="primary" label={t('lock.confirm')} isDisabled={isDisabled || !canConfirm} onPress={onConfirm}>
          <Icon name="check" color="on-accent" size={30} />
        </Key>
      </View>
    </View>
  );
}
