import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {runCommand} from '../scripts/processes';

const hasPodspec = (packageName: string) =>
  readdirSync(`node_modules/${packageName}`).some(file =>
    file.endsWith('.podspec'),
  );

export function checkAutolinking() {
  const config = JSON.parse(
    execFileSync('react-native', ['config'], {encoding: 'utf8'}),
  );
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  for (const name of nativePackages) {
    const {android, ios} = config.dependencies[name]?.platforms ?? {};
    assert(android && ios, `${name} is not autolinked on both platforms.`);
  }
  console.log(`Autolinking: ${nativePackages.length} packages.`);
}

export async function checkCodegen(outputDirectory: string) {
  await runCommand(
    'react-native',
    ['codegen', `--outputPath=${outputDirectory}`],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  console.log('Codegen: done.');
}
