import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

/**
 * Runs `server/src/<scriptPath>` with the settings in `env` and no inherited ones. `output` collects
 * its text; `exited` resolves to `{exitCode, stdout, stderr}` once it has ended, along with every
 * child process that shares its output streams.
 */
export function spawnScript(scriptPath, {env, args = [], input = ''}) {
  const child = spawn(
    process.execPath,
    [fileURLToPath(new URL(`../src/${scriptPath}`, import.meta.url)), ...args],
    {env: {PATH: process.env.PATH, PGPASSWORD: process.env.PGPASSWORD, ...env}},
  );
  const output = {stdout: '', stderr: ''};
  for (const streamName of Object.keys(output)) {
    child[streamName].setEncoding('utf8').on('data', text => {
      output[streamName] += text;
    });
  }
  child.stdin.end(input);

  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'close').then(([exitCode]) => {
    process.off('exit', killChild);
    return {exitCode, ...output};
  });
  return {child, output, exited};
}
