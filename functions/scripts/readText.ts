import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';

/**
 * Reads a UTF-8 file. `path` is relative to the directory where npm was
 * invoked.
 */
export async function readText(path: string) {
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', path));
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new Error(`${path} is not UTF-8. Save it as UTF-8 and try again.`);
  }
}
