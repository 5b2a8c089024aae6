import {REGION, type Caller} from '@domain/api/calls';
import {HOST, PORTS, PROJECT_ID} from '../emulators';
import type {DevCalls} from '../functions/devCalls';

export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${REGION}`;

export async function postCallable(
  name: string,
  data: unknown,
  token?: string,
) {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && {Authorization: `Bearer ${token}`}),
    },
    body: JSON.stringify({data}),
  });
  const {result, error} = await response.json();
  if (error) {
    throw Object.assign(new Error(error.message), error);
  }
  return result;
}

/** Calls the emulated backend over HTTP, as any other program would. */
export const createCaller =
  (token?: string): Caller =>
  (name, input) =>
    postCallable(name, input, token);

export const callDev = <Name extends keyof DevCalls>(
  name: Name,
  input: DevCalls[Name]['input'],
): Promise<DevCalls[Name]['output']> => postCallable(name, input);
