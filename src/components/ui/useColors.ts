import {useColorScheme} from 'react-native';
import {PALETTES} from './theme';

/** Returns the active palette, for props that do not accept `className`. */
export const useColors = () =>
  PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
