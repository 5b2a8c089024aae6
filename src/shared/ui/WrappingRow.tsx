import type {ReactNode} from 'react';
import {View} from 'react-native';

/** A row that wraps when large text does not fit. */
export function WrappingRow({children}: {children: ReactNode}) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      {children}
    </View>
  );
}
