import {Platform} from 'react-native';
import {
  getBrightnessLevel,
  setBrightnessLevel,
} from 'react-native-brightness-newarch';
import type {Cleanup} from '@/shared/services/types';

// Returns the window to the system brightness. The library clamps levels to
// 0..1, so patches/ adds support for this value.
const ANDROID_BRIGHTNESS_OVERRIDE_NONE = -1;

export function maximizeBrightness(): Cleanup {
  const levelToRestore = getBrightnessLevel().then(previousLevel => {
    setBrightnessLevel(1);
    return Platform.OS === 'android'
      ? ANDROID_BRIGHTNESS_OVERRIDE_NONE
      : previousLevel;
  });
  return () => {
    levelToRestore.then(setBrightnessLevel);
  };
}
