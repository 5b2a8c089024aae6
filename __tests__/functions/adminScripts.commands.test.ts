import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {signIn} from '../../dev/client/accounts';
import {PROJECT_ID} from '../../dev/emulators';
import {TARIFF} from '../support/sending';
import {setUpBackend} from './support/backend';

const OFFICES_XML = readFileSync('dev/sample/offices.xml', 'utf8');

const backend = setUpBackend();
const tempDirectory = mkdtempSync(join(tmpdir(), 'holub-'));

const runNpmScript = (
  name: string,
  argument: string,
  projectId = backend.projectId,
) =>
  spawnSync('npm', ['run', '--silent', name, '--', argument], {
    encoding: 'utf8',
    env: {...process.env, GCLOUD_PROJECT: projectId},
  });

function importXml(content: string | Buffer) {
  const path = join(tempDirectory, 'offices.xml');
  writeFileSync(path, content);
  return runNpmScript('places:import', path);
}

const getPlace = async (placeId: string) =>
  (await backend.createCaller()('getPlace', {placeId})).place;

afterAll(() => rmSync(tempDirectory, {recursive: true}));

describe('places:import', () => {
  test('imports an office with its hours split at the breaks', async () => {
    importXml(OFFICES_XML);
    expect(await getPlace('1001')).toMatchObject({
      type: 'office',
      address: {street: 'Kúpeľná', number: '29/1', postcode: '01313'},
      weeklyHours: [
        {weekday: 1, open: '08:00', close: '10:00'},
        {weekday: 1, open: '10:30', close: '12:00'},
        {weekday: 1, open: '13:00', close: '17:00'},
      ],
    });
  });

  test('imports a BBOX record as a locker', async () => {
    importXml(OFFICES_XML);
    expect(await getPlace('1002')).toMatchObject({
      type: 'locker',
      weeklyHours: [{weekday: 7, open: '00:00', close: '24:00'}],
    });
  });

  test('a second run changes nothing, including flags and temporary changes', async () => {
    importXml(OFFICES_XML);
    const operator = await backend.createUser('operator');
    await operator.call('importPlaces', {
      places: [
        {
          id: '1001',
          hasCallingSystem: true,
          temporaryChanges: [{date: '2027-01-07'}],
        },
      ],
    });
    const databaseBefore = await backend.dumpDatabase();

    expect(importXml(OFFICES_XML).stdout).toContain(
      '2 places read, 0 new or changed',
    );
    expect(await backend.dumpDatabase()).toEqual(databaseBefore);
  });

  test('names an invalid record and imports the others', () => {
    expect(importXml(OFFICES_XML.replace('01313', '013'))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(
        '(ID 1001, Rajecké Teplice): A postcode has 5 digits.',
      ),
      stdout: expect.stringContaining('1 new or changed, 1 skipped'),
    });
  });

  test.each([
    ['a truncated file', OFFICES_XML.slice(0, -60), 'not well-formed'],
    [
      'a file in another encoding',
      Buffer.from(OFFICES_XML, 'latin1'),
      'not UTF-8',
    ],
    ['another XML document', '<html></html>', 'no POSTA records'],
  ])('%s writes nothing', async (_name, content, expectedMessage) => {
    expect(importXml(content)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
    expect(await backend.dumpDatabase()).toEqual({});
  });
});

test('tariff:set stores the tariff', async () => {
  runNpmScript('tariff:set', 'dev/sample/tariff.json');
  const user = await backend.createUser();
  expect(await user.call('getTariff')).toEqual({tariff: TARIFF});
});

test('operator:grant gives the role from the next sign-in', async () => {
  const user = await backend.createUser();
  runNpmScript('operator:grant', user.email, PROJECT_ID);
  const {token} = await signIn(user);
  expect(await backend.createCaller(token)('getChangeRequests')).toEqual({
    changes: [],
  });
});
