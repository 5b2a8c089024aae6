import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {WEB_URL} from '../emulators';
import {LOGINS} from '../sample/logins';
import {seedSampleData} from '../sample/seed';
import {runScript} from './processes';
import {serveSource, startEmulators} from './servers';

const DATA_DIRECTORY = '.data';

runScript(async () => {
  const importFlags = existsSync(DATA_DIRECTORY)
    ? [`--import=${DATA_DIRECTORY}`]
    : [];
  await startEmulators({
    flags: [...importFlags, `--export-on-exit=${DATA_DIRECTORY}`],
  });
  console.log('Loading the sample data…');
  await Promise.all([seedSampleData(), serveSource()]);

  const {recipient, shop} = LOGINS;
  console.log(`
Holub is running.
  App        ${WEB_URL}
  Counter    ${WEB_URL}/counter/
  Recipient  ${recipient.email}  ${recipient.password}  (verified phone ${recipient.phone})
  Shop       ${shop.email}  ${shop.password}
Ctrl-C stops it and saves the data in ${DATA_DIRECTORY}/.`);
  await once(process, 'SIGINT');
});
