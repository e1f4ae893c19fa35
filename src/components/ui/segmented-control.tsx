import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { TAB_ROLE } from './accessibility';
import { SlidingIndicator } from './sliding-indicator';
import { Text } from './text';

type Props<Value> = {
  /** `tab` switches the content below, and `radio` sets a value. */
  itemRole: 'tab' | 'radio';
  label?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({ itemRole, label, options, value, onChange }: Props<Value>): ReactNode {
  const isTabList = itemRole === 'tab';
  const selectedIndex = options.findIndex(option => option.value === value);

  return (
    <View className="rounded-sheet bg-translucent p-0.5">
      <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} className="flex-row">
        <SlidingIndicator selectedIndex={selectedIndex} itemCount={options.length} className="rounded-3xl bg-foreground" />
        {options.map((option, index) => (
          <Pressable
            key={option.value}
            role={isTabList ? TAB_ROLE : 'radio'}
            aria-selected={isTabList ? index === selectedIndex : undefined}
            aria-checked={isTabList ? undefined : index === selectedIndex}
            className="min-h-12 flex-1 justify-center p-1 active:opacity-70"
            onPress={() => onChange(option.value)}
          >
            <Text
              adjustsFontSizeToFit
              numberOfLines={isTabList ? 2 : 1}
              weight="semibold"
              color={index === selectedIndex ? 'background' : 'foreground'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
