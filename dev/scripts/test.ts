import {findChromium} from './prerequisites';
import {runCommand, runScript} from './processes';
import {serveProductionBuild, startEmulators} from './servers';

runScript(async () => {
  findChromium();
  await startEmulators();
  await runCommand('jest');
  await serveProductionBuild();
  await runCommand('playwright', ['test']);
});
