import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {runScript} from '../scripts/processes';
import {checkAppBundles} from './appBundles';
import {checkFunctionsPackage} from './functionsPackage';
import {checkAutolinking, checkCodegen} from './nativeModules';
import {checkNativeStyles} from './nativeStyles';

runScript(async () => {
  // Outside the project, so nothing there can resolve the project's node_modules.
  const outputDirectory = mkdtempSync(join(tmpdir(), 'holub-release-'));
  try {
    checkAutolinking();
    await checkCodegen(outputDirectory);
    checkNativeStyles();
    await checkAppBundles(outputDirectory);
    await checkFunctionsPackage(outputDirectory);
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
});
