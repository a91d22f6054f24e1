import {exec} from 'node:child_process';
import {promisify} from 'node:util';

/** Runs in a child process, because a Vite build sets NODE_ENV to production for its process. */
export const buildConsole = () =>
  promisify(exec)('npm run build', {cwd: new URL('../..', import.meta.url)});
