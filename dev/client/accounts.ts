import {HOST, PORTS, PROJECT_ID} from '../emulators';

export interface Login {
  email: string;
  password: string;
}

export interface Account extends Login {
  uid: string;
  token: string;
}

const AUTH_URL = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1`;

async function postToAuthEmulator(path: string, body: object, asAdmin = false) {
  const response = await fetch(`${AUTH_URL}/${path}?key=${PROJECT_ID}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(asAdmin && {Authorization: 'Bearer owner'}),
    },
    body: JSON.stringify(body),
  });
  const responseBody = await response.json();
  if (!response.ok) {
    throw new Error(responseBody.error.message);
  }
  return responseBody as {localId: string; idToken: string};
}

export async function signIn({email, password}: Login): Promise<Account> {
  const {localId, idToken} = await postToAuthEmulator(
    'accounts:signInWithPassword',
    {email, password},
  );
  return {email, password, uid: localId, token: idToken};
}

/** Makes an account in the Auth emulator and signs it in. */
export async function createAccount(login: Login, role?: 'operator') {
  const {localId} = await postToAuthEmulator('accounts:signUp', {
    email: login.email,
    password: login.password,
  });
  if (role) {
    await postToAuthEmulator(
      `projects/${PROJECT_ID}/accounts:update`,
      {localId, customAttributes: JSON.stringify({role})},
      true,
    );
  }
  return signIn(login);
}
