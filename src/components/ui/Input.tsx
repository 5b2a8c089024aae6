import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useColors} from './useColors';

const inputStyle = tva({
  base: 'min-h-12 min-w-0 flex-1 rounded-lg border border-outline bg-card px-3 py-2 font-inter text-[1rem] text-foreground focus:border-2 focus:border-brand focus:px-[11px] focus:py-[7px]',
  variants: {invalid: {true: 'border-danger focus:border-danger'}},
});

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({invalid, className, ...props}: InputProps) {
  return (
    <TextInput
      autoCorrect={false}
      placeholderTextColor={useColors().muted}
      className={inputStyle({invalid, class: className})}
      {...props}
    />
  );
}
