import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {useAppNavigation} from '../navigation/routes';

export interface HeaderProps {
  title: string;
  /** The exit control. `tab` renders none. */
  exit?: 'back' | 'close' | 'tab';
  actions?: ReactNode;
}

export function Header({title, exit = 'back', actions}: HeaderProps) {
  const navigation = useAppNavigation();
  return (
    <View className="bg-header" style={{paddingTop: useSafeAreaInsets().top}}>
      <View className="min-h-14 flex-row items-center px-1.5 py-1">
        {exit === 'back' && (
          <IconButton
            label="Back"
            icon={ArrowLeft}
            onPress={navigation.goBack}
          />
        )}
        <Text
          role="heading"
          variant="title"
          tone="on-header"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className={`min-w-0 flex-1 ${exit === 'back' ? 'px-1' : 'px-2.5'}`}>
          {title}
        </Text>
        {actions}
        {exit === 'close' && (
          <IconButton label="Close" icon={X} onPress={navigation.goBack} />
        )}
      </View>
    </View>
  );
}
