import type { ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, Pressable, TextInput, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { useLanguage } from '@/lib/i18n/use-language';
import { getFontFamily, MAX_FONT_SCALE } from './fonts';
import { Text } from './text';
import { useThemeColors } from './theme-colors';
import { useAnnouncement } from './use-announcement';

const frameStyle = tv({
  base: 'flex-row items-center rounded-field border border-border bg-card',
  variants: { isFocused: { true: 'border-accent-strong' }, hasError: { true: 'border-error' } },
});

export type TextFieldHandle = { focus: () => void };

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextFieldHandle>;
  label: string;
  error?: string;
  errorDetail?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
};

export function TextField({ ref, label, error, errorDetail, accessory, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const language = useLanguage();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      <View className={frameStyle({ isFocused, hasError: error !== undefined })}>
        <Pressable accessible={false} tabIndex={-1} className="min-h-14 flex-1 justify-center px-3.5 py-2" onPress={focusInput}>
          <Text variant="caption" weight="medium" color={error ? 'error' : 'muted'} aria-hidden>{label}</Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error}
            enterKeyHint="done"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.muted}
            cursorColor={colors['accent-text']}
            selectionHandleColor={colors['accent-text']}
            // Android paints the highlight with this color as it is, and iOS adds its own transparency.
            selectionColor={Platform.OS === 'android' ? `${colors['accent-strong']}55` : colors['accent-text']}
            className="min-h-6 p-0 text-(length:--text-base) text-foreground ios:text-left"
            style={{ fontFamily: getFontFamily(language, inputProps.value ? 'medium' : 'regular') }}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
        </Pressable>
        {accessory}
      </View>
      {error !== undefined && (
        <View role="alert" className="flex-row flex-wrap gap-x-2 px-1">
          <Text variant="caption" weight="semibold" color="error" className="shrink">{error}</Text>
          {errorDetail !== undefined && <Text variant="caption" color="muted" className="shrink">{errorDetail}</Text>}
        </View>
      )}
    </View>
  );
}
