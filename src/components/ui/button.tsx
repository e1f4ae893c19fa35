import type { ReactNode } from 'react';
import type { IconName } from './icons';
import type { ContentColor } from './theme-colors';
import { tv } from 'tailwind-variants';
import { Icon } from './icon';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';

const buttonStyle = tv({
  base: 'max-w-full flex-row items-center justify-center gap-2 px-4 py-2 active:opacity-80',
  variants: {
    variant: {
      primary: 'bg-accent',
      secondary: 'bg-translucent',
      destructive: 'bg-emergency',
      plain: '',
      link: '',
      destructiveLink: '',
    },
    size: { regular: 'min-h-14 rounded-button', small: 'min-h-12 min-w-12 rounded-3xl' },
    isDisabled: { true: 'bg-accent/20' },
  },
});

type ButtonVariant = keyof typeof buttonStyle.variants.variant;

const CONTENT_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'on-accent',
  secondary: 'foreground',
  destructive: 'on-emergency',
  plain: 'muted',
  link: 'accent-text',
  destructiveLink: 'error',
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  className?: string;
};

export function Button({ label, onPress, variant = 'primary', size = 'regular', icon, isDisabled, className }: Props): ReactNode {
  const color = isDisabled ? 'muted' : CONTENT_COLORS[variant];
  return (
    <SpringPressable
      disabled={isDisabled}
      className={buttonStyle({ variant, size, isDisabled, className })}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant={size === 'small' ? 'body' : 'label'} weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </SpringPressable>
  );
}

type IconButtonProps = { icon: IconName; label: string; onPress: () => void };

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactNode {
  return (
    <SpringPressable
      aria-label={label}
      className="size-12 items-center justify-center rounded-full bg-translucent active:opacity-70"
      onPress={() => onPress()}
    >
      <Icon name={icon} size={22} />
    </SpringPressable>
  );
}
