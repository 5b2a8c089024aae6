import {View} from 'react-native';
import {Logo} from '@/shared/ui/Logo';

/** Matches the native launch screen. */
export function LaunchScreen() {
  return (
    <View className="flex-1 items-center justify-center bg-header">
      <Logo size={120} />
    </View>
  );
}
