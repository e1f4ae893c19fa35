import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import type { FontWeight } from './fonts';
import type { ContentColor } from './theme-colors';
import type { Language } from '@/lib/i18n/languages';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants';
import { useLanguage } from '@/lib/i18n/use-language';
import { getFontFamily, MAX_FONT_SCALE } from './fonts';

const textStyle = tv({
  // Phones mirror `text-left` in a right-to-left layout.
  base: 'text-left',
  variants: {
    variant: {
      title: 'text-3xl',
      heading: 'text-2xl',
      subheading: 'text-xl',
      cardTitle: 'text-lg',
      label: 'text-base',
      body: 'text-sm',
      caption: 'text-xs',
    },
    color: {
      'background': 'text-background',
      'foreground': 'text-foreground',
      'muted': 'text-muted',
      'accent': 'text-accent',
      'on-accent': 'text-on-accent',
      'accent-text': 'text-accent-text',
      'success': 'text-success',
      'warning': 'text-warning',
      'error': 'text-error',
      'on-emergency': 'text-on-emergency',
    },
    // Phones clip the marks above and below Arabic letters at the line box.
    isArabic: { true: 'leading-[1.65]' },
    isTight: { true: 'tracking-[-0.5px]' },
  },
});

type TextVariant = keyof typeof textStyle.variants.variant;

const DEFAULT_WEIGHTS: Record<TextVariant, FontWeight> = {
  title: 'bold',
  heading: 'bold',
  subheading: 'bold',
  cardTitle: 'semibold',
  label: 'semibold',
  body: 'regular',
  caption: 'regular',
};

type Props = Omit<TextProps, 'style'> & {
  variant?: TextVariant;
  color?: ContentColor;
  weight?: FontWeight;
  /** The language of the text, if it is not the app's. */
  language?: Language;
};

export function Text({ variant = 'body', color = 'foreground', weight, language, className, ...props }: Props): ReactNode {
  const appLanguage = useLanguage();
  const textLanguage = language ?? appLanguage;
  const fontWeight = weight ?? DEFAULT_WEIGHTS[variant];
  const isArabic = textLanguage === 'ar';
  // Letter spacing would break the joins of Arabic script.
  const isTight = fontWeight === 'bold' && !isArabic;

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={textStyle({ variant, color, isArabic, isTight, className })}
      style={{ fontFamily: getFontFamily(textLanguage, fontWeight) }}
      {...props}
    />
  );
}
