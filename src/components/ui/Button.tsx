import {createButton} from '@gluestack-ui/core/button/creator';
import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {Pressable, View, type PressableProps} from 'react-native';
import {Icon, type IconComponent} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';

const Root = (props: PressableProps) => <Pressable {...props} />;

const Primitive = createButton({Root, Text, Group: View, Spinner, Icon});

const buttonStyle = tva({
  base: 'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70',
  variants: {
    variant: {
      primary: 'bg-brand',
      amber: 'bg-amber',
      outline: 'border border-outline bg-card',
      danger: 'border border-danger bg-card',
      link: 'min-h-11 px-2',
    },
    disabled: {true: 'opacity-40'},
    halfWidth: {true: 'min-w-[45%] grow px-2'},
  },
});

const CONTENT_TONES = {
  primary: 'on-brand',
  amber: 'on-amber',
  outline: 'brand',
  danger: 'danger',
  link: 'brand',
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_TONES;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Takes half of a `WrappingRow`. */
  halfWidth?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  halfWidth,
  className,
  ...props
}: Props) {
  const tone = CONTENT_TONES[variant];
  return (
    <Primitive
      aria-label={label}
      aria-busy={loading}
      isDisabled={disabled || loading}
      onPress={() => onPress()}
      className={buttonStyle({variant, disabled, halfWidth, class: className})}
      {...props}>
      {loading ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon as={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Primitive>
  );
}
