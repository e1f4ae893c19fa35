import type { Language } from '@/lib/i18n/languages';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

// Each weight has its own import, because the package roots bundle every weight.
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
};

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';
type FontFamilies = Record<FontWeight, keyof typeof FONT_ASSETS>;

const INTER_FAMILIES: FontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const ARABIC_FAMILIES: FontFamilies = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_600SemiBold',
};

/** The largest system text size that the layouts are designed for. */
export const MAX_FONT_SCALE = 2;

export function getFontFamily(language: Language, weight: FontWeight): string {
  return (language === 'ar' ? ARABIC_FAMILIES : INTER_FAMILIES)[weight];
}
