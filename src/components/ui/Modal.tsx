import {createModal} from '@gluestack-ui/core/modal/creator';
import type {ReactNode} from 'react';
import {
  Platform,
  Pressable,
  ScrollView,
  View,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Heading} from './Heading';

const Box = (props: ViewProps) => <View {...props} />;
const Backdrop = (props: PressableProps) => <Pressable {...props} />;

const Primitive = createModal({
  Root: Box,
  Content: Box,
  Backdrop,
  Body: View,
  Header: View,
  Footer: View,
  CloseButton: Pressable,
});

const PLACEMENTS = {
  dialog: {
    root: 'items-center justify-center px-5',
    content: 'max-w-[400px] rounded-2xl',
  },
  sheet: {root: 'justify-end', content: 'rounded-t-2xl'},
};

interface Props {
  variant: keyof typeof PLACEMENTS;
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Visible while mounted. */
export function Modal({variant, title, onClose, children}: Props) {
  const {bottom} = useSafeAreaInsets();
  const {root, content} = PLACEMENTS[variant];
  return (
    // On iOS and Android only the native Modal traps screen reader focus.
    <Primitive
      isOpen
      onClose={onClose}
      useRNModal={Platform.OS !== 'web'}
      className={`h-full w-full ${root}`}>
      <Primitive.Backdrop
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0 bg-scrim"
      />
      <Primitive.Content
        aria-label={title}
        className={`max-h-[85%] w-full bg-card ${content}`}
        style={variant === 'sheet' && {paddingBottom: bottom}}>
        <ScrollView contentContainerClassName="gap-3 p-5" bounces={false}>
          <Heading>{title}</Heading>
          {children}
        </ScrollView>
      </Primitive.Content>
    </Primitive>
  );
}
