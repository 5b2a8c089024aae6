import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {Text as NativeText, type TextProps} from 'react-native';

const VARIANTS = {
  display: 'font-inter-bold text-3xl',
  title: 'font-inter-semibold text-[20px] leading-[26px]',
  heading: 'font-inter-semibold text-lg',
  body: 'font-inter text-base',
  strong: 'font-inter-semibold text-base',
  small: 'font-inter text-sm',
  label: 'font-inter-semibold text-sm',
  tiny: 'font-inter text-xs',
};

const TONES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  brand: 'text-brand',
  warning: 'text-warning',
  success: 'text-success',
  danger: 'text-danger',
  'on-brand': 'text-on-brand',
  'on-amber': 'text-on-amber',
  'on-header': 'text-on-header',
  'on-header-muted': 'text-on-header-muted',
};

const textStyle = tva({base: '', variants: {variant: VARIANTS, tone: TONES}});

export type TextTone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  className,
  ...props
}: Props) {
  return (
    <NativeText
      className={textStyle({variant, tone, class: className})}
      {...props}
    />
  );
}
