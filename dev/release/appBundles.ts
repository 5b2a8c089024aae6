import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import {join} from 'node:path';
import {runCommand} from '../scripts/processes';
import {assertNoDevSources} from './releaseCode';

const MAX_BUNDLE_BYTES = 4_000_000;
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

const createBundle = (platform: string, entry: string, bundlePath: string) =>
  runCommand(
    'react-native',
    [
      'bundle',
      '--dev=false',
      `--platform=${platform}`,
      `--entry-file=${entry}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );

async function compileWithHermes(bundlePath: string) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(`Hermes: skipped, hermesc has no linux-${process.arch} build.`);
    return;
  }
  await runCommand(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log('Hermes: compiled.');
}

// Sequential, because NativeWind shares one cache between platforms.
export async function checkAppBundles(outputDirectory: string) {
  for (const platform of ['android', 'ios']) {
    const bundlePath = join(outputDirectory, `${platform}.js`);
    await createBundle(platform, 'index.js', bundlePath);
    assertNoDevSources(bundlePath);
    const {size} = statSync(bundlePath);
    assert(
      size <= MAX_BUNDLE_BYTES,
      `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
    );

    console.log(`Release bundle (${platform}): ${size} bytes.`);
    await compileWithHermes(bundlePath);

    await createBundle(
      platform,
      'dev/phone/index.tsx',
      join(outputDirectory, `${platform}.dev.js`),
    );
    console.log(`Phone dev entry (${platform}): bundled.`);
  }
}
