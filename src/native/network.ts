import NetInfo from '@react-native-community/netinfo';
import type {Services} from '@/shared/services/types';

// Disables polling of a Google URL. Failed calls already detect an unreachable
// backend.
NetInfo.configure({reachabilityShouldRun: () => false});

export const subscribeToNetwork: Services['subscribeToNetwork'] = listener =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
