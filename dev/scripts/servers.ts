import {HOST, OFFLINE_ENV, PORTS, PROJECT_ID} from '../emulators';
import {checkEmulatorPrerequisites} from './prerequisites';
import {runCommand, startServer} from './processes';

const VITE_CONFIG = '--config=dev/vite.config.mts';

export async function startEmulators({
  entry = 'dev/functions/index.ts',
  flags = [],
}: {entry?: string; flags?: string[]} = {}) {
  await checkEmulatorPrerequisites();
  console.log('Starting the Firebase emulators…');
  await runCommand('node', [
    'functions/build.mjs',
    entry,
    'dev/functions/lib/index.js',
  ]);
  await startServer(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      '--config=firebase.dev.json',
      `--project=${PROJECT_ID}`,
      ...flags,
    ],
    {
      readyText: 'All emulators ready',
      logFile: 'emulators-debug.log',
      env: {...OFFLINE_ENV, FUNCTIONS_DISCOVERY_TIMEOUT: '60'},
    },
  );
}

const startVite = (mode: 'dev' | 'preview') =>
  startServer(
    'vite',
    [
      mode,
      VITE_CONFIG,
      `--host=${HOST}`,
      `--port=${PORTS.web}`,
      '--strictPort',
    ],
    {readyText: 'Local', logFile: 'vite-debug.log'},
  );

export const serveSource = () => startVite('dev');

export async function serveProductionBuild() {
  console.log('Building the browser app…');
  await runCommand('vite', ['build', VITE_CONFIG, '--logLevel=error']);
  await startVite('preview');
}
