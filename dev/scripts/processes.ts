import {spawn, type ChildProcess, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';

const children = new Set<ChildProcess>();
let exiting = false;

function spawnChild(command: string, args: string[], options: SpawnOptions) {
  // Detached, so Ctrl-C reaches a child once, from here. A second SIGINT
  // would make the Firebase CLI skip its data export.
  const child = spawn(command, args, {...options, detached: true});
  children.add(child);
  child.once('close', () => children.delete(child));
  return child;
}

export async function stopChildProcesses() {
  await Promise.allSettled(
    [...children].map(child => {
      child.kill('SIGINT');
      return once(child, 'close');
    }),
  );
}

async function exitScript(exitCode: number) {
  if (exiting) {
    return;
  }
  exiting = true;
  await stopChildProcesses();
  process.exit(exitCode);
}

/** Runs a command to completion. Rejects on a non-zero exit code. */
export async function runCommand(
  command: string,
  args: string[] = [],
  options: SpawnOptions = {},
) {
  const child = spawnChild(command, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(`"${command} ${args.join(' ')}" exited with ${exitCode}.`);
  }
}

interface ServerOptions {
  /** Text on stdout that signals readiness. */
  readyText: string;
  logFile: string;
  env?: Record<string, string>;
}

/** Resolves when the server is ready. The script fails if the server exits. */
export function startServer(
  command: string,
  args: string[],
  {readyText, logFile, env}: ServerOptions,
) {
  const child = spawnChild(command, args, {env: {...process.env, ...env}});
  const log = createWriteStream(logFile);
  child.stdout?.pipe(log, {end: false});
  child.stderr?.pipe(log, {end: false});
  child.once('close', () => {
    if (!child.killed) {
      console.error(`${command} exited unexpectedly. See ${logFile}.`);
      exitScript(1);
    }
  });
  return new Promise<void>(resolve => {
    child.stdout?.on('data', chunk => {
      if (String(chunk).includes(readyText)) {
        resolve();
      }
    });
  });
}

/** Runs `main` and stops its child processes on completion, error or signal. */
export async function runScript(main: () => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitScript(130));
  }
  try {
    await main();
    await exitScript(0);
  } catch (error) {
    if (!exiting) {
      console.error(error instanceof Error ? error.message : error);
    }
    await exitScript(1);
  }
}
