import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useIsCompact } from './use-is-compact';

type Props = PropsWithChildren<{ picture?: ReactNode; title: string; body?: string }>;

/** A centered picture, heading and explanation, followed by details or actions. */
export function Message({ picture, title, body, children }: Props): ReactNode {
  const isCompact = useIsCompact();
  useAnnouncement(title);

  return (
    <View className={isCompact ? 'gap-3' : 'gap-5'}>
      {picture}
      <View className="gap-1.5 px-2">
        <Text variant={isCompact ? 'subheading' : 'heading'} role="heading" className="text-center">{title}</Text>
        {body !== undefined && <Text color="muted" className="text-center">{body}</Text>}
      </View>
      {children !== undefined && <View className="gap-3">{children}</View>}
    </View>
  );
}
