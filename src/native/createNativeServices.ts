import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Alert, Linking, Platform, Share} from 'react-native';
import Config from 'react-native-config';
import {v4 as uuid} from 'uuid';
import type {Position} from '@domain/place/types';
import {createFirebaseBackend} from '@/shared/api/firebaseBackend';
import type {FirebaseClients} from '@/shared/api/firebaseClients';
import type {Services} from '@/shared/services/types';
import {maximizeBrightness} from './brightness';
import {DatePicker} from './DatePicker';
import {keychain} from './keychain';
import {location} from './location';
import {subscribeToNetwork} from './network';
import {permissions} from './permissions';
import {PlaceMap} from './PlaceMap';
import {Scanner} from './Scanner';

const isIos = Platform.OS === 'ios';

const openDirections = ({lat, lon}: Position) =>
  Linking.openURL(
    isIos
      ? `https://maps.apple.com/?daddr=${lat},${lon}`
      : `geo:${lat},${lon}?q=${lat},${lon}`,
  ).catch(() => Alert.alert('This phone has no map app.'));

export const createNativeServices = (firebase: FirebaseClients): Services => ({
  backend: createFirebaseBackend(firebase),
  storage: createAsyncStorage('holub'),
  keychain,
  now: () => new Date(),
  generateUuid: () => uuid(),
  subscribeToNetwork,
  copyText: text => Clipboard.setString(text),
  shareText: message => Share.share({message}),
  openDirections,
  openSettings: () => Linking.openSettings(),
  maximizeBrightness,
  permissions,
  location,
  Scanner,
  DatePicker,
  // Google Maps crashes without an API key. Apple Maps needs none.
  PlaceMap: isIos || Config.GOOGLE_MAPS_API_KEY ? PlaceMap : undefined,
});
