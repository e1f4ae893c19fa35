import { createContext, use } from 'react';

/** The tokens of `global.css` that are also needed as values, for SVG and for library props. */
export const COLOR_TOKENS = [
  'background',
  'card',
  'foreground',
  'muted',
  'accent',
  'accent-strong',
  'on-accent',
  'accent-text',
  'accent-tint',
  'success',
  'warning',
  'error',
  'on-emergency',
] as const;

type ColorToken = (typeof COLOR_TOKENS)[number];
export type ThemeColors = Record<ColorToken, string>;

/** The tokens for text and icons. */
export type ContentColor = Exclude<ColorToken, 'card' | 'accent-strong' | 'accent-tint'>;

export const ThemeColorsContext = createContext<ThemeColors | null>(null);

export function useThemeColors(): ThemeColors {
  const colors = use(ThemeColorsContext);
  if (!colors)
    throw new Error('useThemeColors was called outside UiProvider');
  return colors;
}
