import type { ReactNode } from 'react';
import type { IconName } from './icons';
import type { ContentColor } from './theme-colors';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsRightToLeft } from '@/lib/i18n/use-language';
import { ICONS } from './icons';
import { useThemeColors } from './theme-colors';

const DIRECTIONAL_ICONS: IconName[] = ['back', 'chevron'];
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

type Props = { name: IconName; color?: ContentColor; size?: number };

export const Icon = memo(({ name, color = 'foreground', size = 20 }: Props): ReactNode => {
  const colors = useThemeColors();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.includes(name);
  const Glyph = ICONS[name];

  return (
    <View aria-hidden style={isMirrored && MIRRORED_STYLE}>
      <Glyph color={colors[color]} size={size} strokeWidth={2.2} />
    </View>
  );
});
