import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import type {Color} from './theme';
import {useColors} from './useColors';

export type IconComponent = LucideIcon;

interface Props {
  as: IconComponent;
  tone?: Color;
  size?: number;
}

export function Icon({as: SvgIcon, tone = 'brand', size = 20}: Props) {
  return (
    <View aria-hidden>
      <SvgIcon color={useColors()[tone]} size={size} />
    </View>
  );
}
