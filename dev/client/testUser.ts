import {randomInt, randomUUID} from 'node:crypto';
import {createAccount} from './accounts';
import {createCaller} from './call';

export const generatePhone = () => `+42190${randomInt(5_000_000, 9_000_000)}`;

/** Creates an account with a random login and an unverified phone number. */
export async function createUser(role?: 'operator') {
  const account = await createAccount(
    {email: `${randomUUID().slice(0, 13)}@example.sk`, password: randomUUID()},
    role,
  );
  return {
    ...account,
    phone: generatePhone(),
    call: createCaller(account.token),
  };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;
