import type {ReactNode} from 'react';
import {Modal as NativeModal, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Heading} from './Heading';

const VARIANT_CLASSES = {
  dialog: {root: 'justify-center px-5', content: 'max-w-[400px] rounded-2xl'},
  sheet: {root: 'justify-end', content: 'max-w-[480px] rounded-t-2xl'},
};

interface Props {
  variant: keyof typeof VARIANT_CLASSES;
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Visible while mounted. */
export function Modal({variant, title, onClose, children}: Props) {
  const {bottom} = useSafeAreaInsets();
  const {root, content} = VARIANT_CLASSES[variant];
  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <View className={`flex-1 items-center ${root}`}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <View
          onAccessibilityEscape={onClose}
          className={`max-h-[85%] w-full bg-card ${content}`}
          style={variant === 'sheet' && {paddingBottom: bottom}}>
          <ScrollView
            contentContainerClassName="gap-3 p-5"
            keyboardShouldPersistTaps="handled"
            bounces={false}>
            <Heading>{title}</Heading>
            {children}
          </ScrollView>
        </View>
      </View>
    </NativeModal>
  );
}
