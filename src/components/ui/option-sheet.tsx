import type { ReactNode } from 'react';
import type { SheetState } from './sheet';
import type { Language } from '@/lib/i18n/languages';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { CheckMark } from './check-mark';
import { Sheet } from './sheet';
import { SheetHeader } from './sheet-header';
import { Text } from './text';

const optionStyle = tv({
  base: 'min-h-13 flex-row items-center justify-between gap-3 rounded-button px-4 py-2 active:bg-fill',
  variants: { isSelected: { true: 'bg-accent-tint' } },
});

type Props<Value> = SheetState & {
  title: string;
  options: { value: Value; label: string; language?: Language }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function OptionSheet<Value>({ isOpen, onClose, title, options, value, onChange }: Props<Value>): ReactNode {
  function selectOption(nextValue: Value): void {
    onClose();
    onChange(nextValue);
  }

  return (
    <Sheet isOpen={isOpen} label={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            className={optionStyle({ isSelected: option.value === value })}
            onPress={() => selectOption(option.value)}
          >
            <Text variant="label" weight="medium" language={option.language} className="shrink">{option.label}</Text>
            <CheckMark isChecked={option.value === value} />
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
