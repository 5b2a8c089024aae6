import {ActivityIndicator} from 'react-native';
import type {Color} from './theme';
import {useColors} from './useColors';

export function Spinner({
  tone = 'brand',
  size,
}: {
  tone?: Color;
  size?: 'large';
}) {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={useColors()[tone]}
      size={size}
    />
  );
}
