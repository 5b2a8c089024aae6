import '../../global.css';
import {AppRegistry} from 'react-native';
import {HolubApp} from '@/app/HolubApp';
import {createNativeServices} from '@/native/createNativeServices';
import {createNativeFirebaseClients} from '@/native/firebase';
import {name} from '../../app.json';
import {
  connectEmulators,
  EMULATOR_FIREBASE_OPTIONS,
} from '../client/connectEmulators';
import {createPhonePushChannel} from './pushChannel';

const native = createNativeServices(
  connectEmulators(createNativeFirebaseClients(EMULATOR_FIREBASE_OPTIONS)),
);
const services = {...native, push: createPhonePushChannel(native)};

const DevApp = () => <HolubApp services={services} />;

AppRegistry.registerComponent(name, () => DevApp);
