import {useId, useState, type ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {Input, type InputProps} from '@/components/ui/Input';
import {Text} from '@/components/ui/Text';

export interface FieldProps extends InputProps {
  name: string;
  label: string;
  /** Accessibility label prefix, for fields that share a `label`. */
  group?: string;
  hint?: string;
  /** Name of the field that the keyboard's Next key focuses. */
  nextField?: string;
  accessory?: ReactNode;
}

/** A labelled input bound to the enclosing `FormProvider`. */
export function Field({
  name,
  label,
  group,
  hint,
  nextField,
  accessory,
  className = '',
  onChangeText,
  ...inputProps
}: FieldProps) {
  const {setFocus} = useFormContext();
  const {field, fieldState, formState} = useController({name});
  const {error, isTouched} = fieldState;
  const {isSubmitted} = formState;
  const [focused, setFocused] = useState(false);
  const helperTextId = useId();

  // A `max` error shows immediately. Other errors wait for blur, as the input
  // may be incomplete.
  const editingEnded =
    isTouched || isSubmitted || (!focused && field.value !== '');
  const errorMessage =
    error?.type === 'max' || editingEnded ? error?.message : undefined;
  const helperText = errorMessage ?? hint;

  return (
    <View className={`gap-1 ${className}`}>
      <Text aria-hidden variant="small" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        <Input
          ref={field.ref}
          aria-label={group ? `${group}: ${label}` : label}
          aria-invalid={errorMessage !== undefined}
          aria-describedby={helperText && helperTextId}
          accessibilityHint={helperText}
          invalid={errorMessage !== undefined}
          value={field.value}
          onChangeText={text => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            field.onBlur();
          }}
          enterKeyHint={nextField ? 'next' : 'done'}
          {...(nextField && {
            submitBehavior: 'submit',
            onSubmitEditing: () => setFocus(nextField),
          })}
          {...inputProps}
        />
        {accessory}
      </View>
      {helperText !== undefined && (
        <Text
          id={helperTextId}
          role={errorMessage ? 'alert' : undefined}
          aria-live="polite"
          variant="small"
          tone={errorMessage ? 'danger' : 'muted'}>
          {helperText}
        </Text>
      )}
    </View>
  );
}
