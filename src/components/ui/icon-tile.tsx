import type { ReactNode } from 'react';
import type { IconName } from './icons';
import type { ContentColor } from './theme-colors';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon } from './icon';

const tileStyle = tv({
  base: 'items-center justify-center',
  variants: {
    tone: { accent: 'bg-accent-tint', solid: 'bg-accent', warning: 'bg-warning-tint', error: 'bg-error-tint' },
    size: { small: 'size-10 rounded-xl', medium: 'size-12 rounded-field', large: 'size-18 rounded-3xl' },
  },
});

export type Tone = keyof typeof tileStyle.variants.tone;

const ICON_COLORS: Record<Tone, ContentColor> = { accent: 'accent-text', solid: 'on-accent', warning: 'warning', error: 'error' };
const ICON_SIZES = { small: 20, medium: 24, large: 34 };

type Props = { icon: IconName; tone?: Tone; size?: keyof typeof ICON_SIZES };

export function IconTile({ icon, tone = 'accent', size = 'small' }: Props): ReactNode {
  return (
    <View className={tileStyle({ tone, size })}>
      <Icon name={icon} color={ICON_COLORS[tone]} size={ICON_SIZES[size]} />
    </View>
  );
}
