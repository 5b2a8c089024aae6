import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Heading} from './Heading';

const cardStyle = tva({base: 'gap-3 rounded-xl bg-card p-4'});

export function Card({
  title,
  className,
  children,
  ...props
}: ViewProps & {title?: string}) {
  return (
    <View
      className={cardStyle({class: className})}
      style={styles.shadow}
      {...props}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

// NativeWind's shadow classes become a hard elevation on Android.
const styles = StyleSheet.create({
  shadow: {boxShadow: '0 1px 3px rgba(21, 27, 43, 0.12)'},
});
