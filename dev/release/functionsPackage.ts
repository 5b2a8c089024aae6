import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {cpSync} from 'node:fs';
import {join} from 'node:path';
import {ACCESS} from '@domain/api/calls';
import {EMULATOR_ENV} from '../emulators';
import {runCommand} from '../scripts/processes';
import {assertNoDevSources} from './releaseCode';

const EXPECTED_EXPORTS = [
  ...Object.keys(ACCESS),
  'expireSubmissions',
  'storageReminders',
];

/** Installs and loads a copy of functions/, as a deploy does. */
export async function checkFunctionsPackage(outputDirectory: string) {
  await runCommand('node', ['functions/build.mjs']);
  assertNoDevSources('functions/lib/index.js');

  const cwd = join(outputDirectory, 'functions');
  cpSync('functions', cwd, {recursive: true});
  await runCommand(
    'npm',
    ['install', '--no-audit', '--no-fund', '--loglevel=error'],
    {cwd},
  );
  const exportsJson = execFileSync(
    'node',
    ['--print', 'JSON.stringify(Object.keys(require("./")))'],
    {cwd, env: {...process.env, ...EMULATOR_ENV}, encoding: 'utf8'},
  );
  assert.deepEqual(new Set(JSON.parse(exportsJson)), new Set(EXPECTED_EXPORTS));
  console.log(`Functions package: ${EXPECTED_EXPORTS.length} exports.`);
}
