import type {TextProps} from 'react-native';
import {Text} from './Text';

export function Heading(props: TextProps) {
  return <Text role="heading" aria-level={2} variant="heading" {...props} />;
}
