import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Header, type HeaderProps} from './Header';

interface Props extends HeaderProps {
  /** Fixed below the header. */
  banner?: ReactNode;
  /** Fixed above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function KeyboardAvoidingContainer({children}: {children: ReactNode}) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Screen layout without a `ScrollView`, for content that scrolls itself. */
export function ScreenFrame({banner, footer, children, ...headerProps}: Props) {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingContainer>
      <Header {...headerProps} />
      {banner}
      <View className="flex-1">{children}</View>
      <View
        className={footer ? 'border-t border-divider bg-card' : ''}
        style={headerProps.exit !== 'tab' && {paddingBottom: bottom}}>
        {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingContainer>
  );
}

export function Screen({children, ...frameProps}: Props) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 p-4">
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
