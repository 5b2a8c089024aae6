import type {GlobalOptions} from 'firebase-functions/options';
import type {ACCESS, CallName, CallOutput} from '@domain/api/calls';
import type {InputSchema} from './parseInput';
import type {Context, UserContext} from './services';

export type Resources = Pick<GlobalOptions, 'memory' | 'timeoutSeconds'>;

export interface Endpoint {
  name: CallName;
  schema: InputSchema<unknown>;
  handle(input: unknown, context: Context): Promise<object>;
  resources?: Resources;
}

type ContextOf<Name extends CallName> = (typeof ACCESS)[Name] extends 'public'
  ? Context
  : UserContext;

/** Declares a call. Its handler sees only a permitted caller and a valid input. */
export const endpoint = <Name extends CallName, Input>(
  name: Name,
  schema: InputSchema<Input>,
  handle: (input: Input, context: ContextOf<Name>) => Promise<CallOutput<Name>>,
  resources?: Resources,
): Endpoint => ({name, schema, handle, resources});

export interface Job {
  name: string;
  /** A cron line, in Bratislava time. */
  schedule: string;
  run(context: Context): Promise<void>;
  resources?: Resources;
}

/** What one folder of the backend offers. */
export interface Subject {
  endpoints: Endpoint[];
  jobs?: Job[];
}
