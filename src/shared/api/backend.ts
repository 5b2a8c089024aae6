import type {OwnDocuments} from '@domain/account/types';
import type {Caller} from '@domain/api/calls';

export interface User {
  uid: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

/** The app's only server interface. Every promise rejects with a `BackendError`. */
export interface Backend {
  call: Caller;
  readUserDocument<Name extends keyof OwnDocuments>(
    name: Name,
  ): Promise<OwnDocuments[Name]>;
  writeUserDocument<Name extends keyof OwnDocuments>(
    name: Name,
    fields: OwnDocuments[Name],
  ): Promise<void>;
  subscribeToUser(listener: (user?: User) => void): () => void;
  register(credentials: Credentials): Promise<unknown>;
  signIn(credentials: Credentials): Promise<unknown>;
  resetPassword(email: string): Promise<void>;
  reauthenticate(password: string): Promise<unknown>;
  signOut(): Promise<void>;
  deleteAuthUser(): Promise<void>;
}
