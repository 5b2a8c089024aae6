import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {dirname, relative, resolve} from 'node:path';

/** Fails if the source map of `bundlePath` lists a file from dev/ or __tests__/. */
export function assertNoDevSources(bundlePath: string) {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const projectPaths = sources.map(source =>
    relative('.', resolve(dirname(bundlePath), source)),
  );
  assert(
    projectPaths.some(path => path.startsWith('domain')),
    `${bundlePath}.map lists no project sources.`,
  );
  const devPaths = projectPaths.filter(path => /^(dev|__tests__)\b/.test(path));
  assert(
    devPaths.length === 0,
    `${bundlePath} contains ${devPaths.join(', ')}.`,
  );
}
