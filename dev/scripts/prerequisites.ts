import {createServer} from 'node:net';
import which from 'which';
import {HOST, PORTS} from '../emulators';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findExecutable = (name: string) => which.sync(name, {nothrow: true});

export function findChromium() {
  const {CHROMIUM_PATH} = process.env;
  const path = (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_NAMES)
    .map(findExecutable)
    .find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium is missing. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}

const isPortFree = (port: number) =>
  new Promise(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, HOST, () => probe.close(() => resolve(true)));
  });

export async function checkEmulatorPrerequisites() {
  if (!findExecutable('java')) {
    throw new Error('Java is missing. The Firestore emulator needs it.');
  }
  if (!findExecutable('firebase')) {
    throw new Error(
      'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
    );
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop what is using it, such as another "npm run dev".`,
      );
    }
  }
}
