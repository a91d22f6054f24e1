import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';

export const CLIENT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const {resolve: resolveModule} = createRequire(import.meta.url);

/** Resolves to the standard output. Rejects if the exit status is not 0. */
export async function runProgram(programPath, args, environment = {}) {
  const {stdout} = await promisify(execFile)(programPath, args, {
    cwd: CLIENT_DIRECTORY,
    env: {...process.env, ...environment},
  });
  return stdout;
}

export function runReactNative(args, environment) {
  return runProgram(
    process.execPath,
    [resolveModule('react-native/cli.js'), ...args],
    environment,
  );
}
