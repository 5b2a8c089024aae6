import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {doc, getDoc, setDoc} from 'firebase/firestore/lite';
import {httpsCallable, type Functions} from 'firebase/functions';
import {ACCESS, type CallOutput} from '@domain/api/calls';
import type {Backend} from './backend';
import {BackendError, ignoreErrorCode} from './BackendError';
import type {FirebaseClients} from './firebaseClients';
import {runRequest, runAuthenticatedRequest} from './requests';

export const createFirebaseBackend = ({
  auth,
  firestore,
  functions,
  publicFunctions,
}: FirebaseClients): Backend => ({
  call(name, input) {
    const sendRequest = async (client: Functions) =>
      (
        await httpsCallable<unknown, CallOutput<typeof name>>(
          client,
          name,
        )(input)
      ).data;
    return ACCESS[name] === 'public'
      ? runRequest(() => sendRequest(publicFunctions))
      : runAuthenticatedRequest(auth, () => sendRequest(functions));
  },

  readUserDocument: name =>
    runAuthenticatedRequest(
      auth,
      async ({uid}) => (await getDoc(doc(firestore, name, uid))).data() ?? {},
    ),

  writeUserDocument: (name, fields) =>
    runAuthenticatedRequest(auth, ({uid}) =>
      setDoc(doc(firestore, name, uid), fields, {merge: true}),
    ),

  subscribeToUser: listener =>
    onAuthStateChanged(auth, user =>
      listener(user ? {uid: user.uid, email: user.email ?? ''} : undefined),
    ),

  register: ({email, password}) =>
    runRequest(() => createUserWithEmailAndPassword(auth, email, password)),

  signIn: ({email, password}) =>
    runRequest(() => signInWithEmailAndPassword(auth, email, password)),

  // Ignoring `user-not-found` prevents account enumeration.
  resetPassword: email =>
    runRequest(() => sendPasswordResetEmail(auth, email)).catch(
      ignoreErrorCode('auth/user-not-found'),
    ),

  reauthenticate: password =>
    runAuthenticatedRequest(auth, user =>
      reauthenticateWithCredential(
        user,
        EmailAuthProvider.credential(user.email ?? '', password),
      ),
    ),

  signOut: () => signOut(auth),

  deleteAuthUser: () =>
    runRequest(() =>
      auth.currentUser
        ? deleteUser(auth.currentUser)
        : Promise.reject(new BackendError('signedOut')),
    ),
});
