import { resolve } from 'node:path';

/** npm runs scripts in the package's directory, and passes the caller's as INIT_CWD. */
export function resolveCallerPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
