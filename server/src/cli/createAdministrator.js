import {text as readText} from 'node:stream/consumers';
import {parseArgs} from 'node:util';
import {newPasswordSchema, usernameSchema} from '@cuedial/protocol';
import {read} from 'read';
import {loadConfig} from '../config.js';
import {saveAdministrator} from '../saveAdministrator.js';

const USAGE = `Usage: npm run admin:create -- USERNAME

Creates an administrator in the database at DATABASE_URL. An existing user with this
name becomes an enabled administrator with the new password.
The password is read from a prompt, or from standard input if that is not a terminal.`;

async function readPassword() {
  if (!process.stdin.isTTY) {
    const [firstLine] = (await readText(process.stdin)).split(/\r?\n/);
    return newPasswordSchema.parse(firstLine);
  }
  const promptPassword = async prompt =>
    newPasswordSchema.parse(await read({prompt, silent: true, replace: '*'}));
  const password = await promptPassword('Password:');
  if (password !== (await promptPassword('Repeat the password:'))) {
    throw new Error('The passwords do not match');
  }
  return password;
}

async function runCommand() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {help: {type: 'boolean', short: 'h'}},
  });
  if (values.help) {
    return USAGE;
  }
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const username = usernameSchema.parse(positionals[0]);
  const {databaseUrl} = loadConfig({DATABASE_URL: process.env.DATABASE_URL});
  const {user, isCreated} = await saveAdministrator({
    databaseUrl,
    username,
    password: await readPassword(),
  });
  return `${isCreated ? 'Created' : 'Reset'} the administrator "${user.username}".`;
}

try {
  console.log(await runCommand());
} catch (error) {
  console.error(error.issues?.[0].message ?? error.message);
  process.exitCode = 1;
}
