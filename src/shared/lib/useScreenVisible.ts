import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** True while the screen has focus and the app is in the foreground. */
export function useScreenVisible() {
  const appActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && appActive;
}
