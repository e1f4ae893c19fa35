import type { ReactNode } from 'react';
import type { IconName } from './icons';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon } from './icon';
import { useIsCompact } from './use-is-compact';

const haloStyle = tv({
  slots: { ring: 'self-center rounded-full', core: 'items-center justify-center rounded-full' },
  variants: {
    tone: {
      accent: { ring: 'bg-accent/15', core: 'bg-accent' },
      warning: { ring: 'bg-warning-fill/15', core: 'bg-warning-fill' },
      error: { ring: 'bg-emergency/12', core: 'bg-emergency' },
    },
    size: {
      medium: { ring: 'p-3', core: 'size-16' },
      large: { ring: 'p-7', core: 'size-22' },
    },
  },
});

type Props = { icon: IconName; tone?: keyof typeof haloStyle.variants.tone; isLarge?: boolean };

/** An icon inside concentric rings, as the picture of a message. */
export function IconHalo({ icon, tone = 'accent', isLarge = false }: Props): ReactNode {
  const size = !useIsCompact() && isLarge ? 'large' : 'medium';
  const styles = haloStyle({ tone, size });

  return (
    <View className={styles.ring()}>
      <View className={styles.ring()}>
        <View className={styles.core()}>
          <Icon name={icon} color={tone === 'error' ? 'on-emergency' : 'on-accent'} size={size === 'large' ? 40 : 30} />
        </View>
      </View>
    </View>
  );
}
