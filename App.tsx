import './global.css';
import {HolubApp} from '@/app/HolubApp';
import {createNativeServices} from '@/native/createNativeServices';
import {FIREBASE_OPTIONS, createNativeFirebaseClients} from '@/native/firebase';

const services = createNativeServices(
  createNativeFirebaseClients(FIREBASE_OPTIONS),
);

export default function App() {
  return <HolubApp services={services} />;
}
