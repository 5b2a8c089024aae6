import {initializeApp} from 'firebase-admin/app';
import {onCall} from 'firebase-functions/https';
import {date, object, string} from 'yup';
import {REGION} from '@domain/api/calls';
import {connectFirebase} from '../../functions/src/core/firebase';
import {
  parseInput,
  type InputSchema,
} from '../../functions/src/core/parseInput';
import {notFound} from '../../functions/src/core/refusal';
import {runJob} from '../../functions/src/core/scheduled';
import type {Services} from '../../functions/src/core/services';
import {createFunctions, jobs} from '../../functions/src/createFunctions';
import {createDevClock} from './clock';
import {createOutboxSenders, readOutbox} from './outbox';

const {db, auth} = connectFirebase(initializeApp());
const devClock = createDevClock(db);

const createServices = (clock: Services['clock']): Services => ({
  db,
  auth,
  clock,
  ...createOutboxSenders(db, clock),
});

const createDevCallable = <Input>(
  schema: InputSchema<Input>,
  handle: (input: Input) => Promise<object>,
) => onCall({region: REGION}, ({data}) => handle(parseInput(schema, data)));

export default {
  ...createFunctions(createServices(devClock)),

  devGetOutbox: createDevCallable(object({to: string()}), async ({to}) => ({
    messages: await readOutbox(db, to),
  })),

  devSetClock: createDevCallable(object({now: date()}), async ({now}) => {
    await devClock.set(now);
    return {};
  }),

  devRunJob: createDevCallable(
    object({name: string().required(), now: date()}),
    async ({name, now}) => {
      const job = jobs.find(candidate => candidate.name === name);
      if (!job) {
        throw notFound('jobNotFound', 'There is no job of that name.');
      }
      await runJob(
        job,
        createServices(now ? {now: async () => now} : devClock),
      );
      return {};
    },
  ),
};
