import type {TextInputProps} from 'react-native';

export const KEYBOARDS = {
  name: {autoComplete: 'name', autoCapitalize: 'words'},
  email: {inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none'},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  money: {inputMode: 'decimal', autoComplete: 'off'},
  code: {autoCapitalize: 'characters', autoComplete: 'off'},
} satisfies Record<string, TextInputProps>;
