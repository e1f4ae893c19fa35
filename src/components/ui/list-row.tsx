import type { PropsWithChildren, ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import type { IconName } from './icons';
import { Pressable, View } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { SlidingIndicator } from './sliding-indicator';
import { Text } from './text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return <Text variant="caption" weight="semibold" color="muted" role="heading" className="-mb-1 px-1 pt-3">{children}</Text>;
}

/** A card of rows. The negative margin clips the divider above the first row. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card className="px-3.5">
        <View className="overflow-hidden"><View className="-mt-px">{children}</View></View>
      </Card>
    </>
  );
}

const ROW_CLASSES = 'min-h-15 flex-row items-center gap-3 border-t border-border py-2.5';

type RowContent = {
  icon?: IconName;
  title: string;
  maxTitleLineCount?: number;
  description?: string;
  value?: string;
  isDestructive?: boolean;
};

/** `children` is a control at the end of the title's line. */
function RowText(props: PropsWithChildren<RowContent>): ReactNode {
  const { icon, title, maxTitleLineCount, description, value, isDestructive, children } = props;
  return (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text
              variant="label"
              weight="medium"
              color={isDestructive ? 'error' : 'foreground'}
              numberOfLines={maxTitleLineCount}
              className="shrink"
            >
              {title}
            </Text>
            {value !== undefined && <Text weight="medium" color="muted" className="shrink">{value}</Text>}
          </View>
          {children}
        </View>
        {description !== undefined && <Text variant="caption" color="muted">{description}</Text>}
      </View>
    </>
  );
}

function PressableRow(props: PressableProps): ReactNode {
  return <Pressable className={`${ROW_CLASSES} active:opacity-60`} {...props} />;
}

export function InfoRow(content: RowContent): ReactNode {
  return <View accessible className={ROW_CLASSES}><RowText {...content} /></View>;
}

export function ActionRow({ onPress, ...content }: RowContent & { onPress: () => void }): ReactNode {
  return (
    <PressableRow role="button" onPress={onPress}>
      <RowText {...content} />
      {!content.isDestructive && <Icon name="chevron" color="muted" />}
    </PressableRow>
  );
}

type SwitchRowProps = RowContent & { isOn: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <PressableRow
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.description}
      onPress={() => onChange(!isOn)}
    >
      <RowText {...content}>
        <View className={`rounded-full p-0.75 ${isOn ? 'bg-accent-strong' : 'bg-track'}`}>
          <View className="h-6 w-12">
            <SlidingIndicator selectedIndex={isOn ? 1 : 0} itemCount={2} className="rounded-full bg-white shadow-sm" />
          </View>
        </View>
      </RowText>
    </PressableRow>
  );
}
