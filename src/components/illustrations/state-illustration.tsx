import type { ReactNode } from 'react';
import type { IconName } from '../ui/icons';
import type { FurnitureType } from '@/lib/furniture/model';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon } from '../ui/icon';
import { useIsCompact } from '../ui/use-is-compact';
import { FurnitureIllustration } from './furniture-illustration';
import { GatewayIllustration } from './gateway-illustration';

const illustrationStyle = tv({
  slots: {
    disc: 'size-50 items-center justify-center self-center rounded-full bg-accent/15',
    subject: 'w-56',
    badge: 'absolute inset-e-0 bottom-0 size-13 items-center justify-center rounded-full border-4 border-background bg-accent',
  },
  variants: {
    isCompact: { true: { disc: 'size-28', subject: 'w-32', badge: '-inset-e-2 size-10' } },
    isFailure: { true: { disc: 'bg-card/80', badge: 'bg-warning-fill' } },
  },
});

type Props = { subject: FurnitureType | 'gateway'; badgeIcon: IconName; isFailure?: boolean };

/** The picture of an empty, finished or failed state: its subject on a disc, with a badge. */
export function StateIllustration({ subject, badgeIcon, isFailure = false }: Props): ReactNode {
  const isCompact = useIsCompact();
  const styles = illustrationStyle({ isCompact, isFailure });

  return (
    <View className={styles.disc()}>
      {subject === 'gateway'
        ? <GatewayIllustration isGray={isFailure} className={styles.subject()} />
        : <FurnitureIllustration furnitureType={subject} isGray={isFailure} className={styles.subject()} />}
      <View className={styles.badge()}>
        <Icon name={badgeIcon} color="on-accent" size={isCompact ? 16 : 22} />
      </View>
    </View>
  );
}
