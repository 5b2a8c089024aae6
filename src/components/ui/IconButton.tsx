import {Pressable} from 'react-native';
import {Icon, type IconComponent} from './Icon';
import {Spinner} from './Spinner';

interface Props {
  label: string;
  icon: IconComponent;
  onPress(): void;
  tone?: 'on-header' | 'brand' | 'muted';
  loading?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = 'on-header',
  loading,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-lg active:opacity-60 ${tone === 'brand' ? 'bg-brand-soft' : ''}`}>
      {loading ? (
        <Spinner tone={tone} />
      ) : (
        <Icon as={icon} tone={tone} size={22} />
      )}
    </Pressable>
  );
}
