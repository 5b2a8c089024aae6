import {ACCESS} from '@domain/api/calls';
import {createCaller} from '../../../dev/client/call';
import {seedSampleData} from '../../../dev/sample/seed';

export default async function setUpEmulators() {
  await seedSampleData();
  // Starts each function's worker process. The calls have no token and write nothing.
  const callAsVisitor: any = createCaller();
  for (const name of Object.keys(ACCESS)) {
    await callAsVisitor(name, {}).catch(() => {});
  }
}
