import {initializeApp} from 'firebase-admin/app';
import {connectFirebase} from './core/firebase';
import {createFunctions} from './createFunctions';
import {configuredSenders} from './senders/configured';

export default createFunctions({
  ...connectFirebase(initializeApp()),
  ...configuredSenders(process.env),
  clock: {now: async () => new Date()},
});
