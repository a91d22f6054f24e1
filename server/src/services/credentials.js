import {createHash, randomBytes} from 'node:crypto';
import {Algorithm, hash, verify} from '@node-rs/argon2';

const TOKEN_SIZE_BYTES = 32;

// `memoryCost` is in KiB.
const ARGON2_OPTIONS = {
  algorithm: Algorithm.Argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
};

export const generateToken = () =>
  randomBytes(TOKEN_SIZE_BYTES).toString('hex');

/** Tokens are random, so an unsalted fast hash is enough and allows an index lookup. */
export const hashToken = token => createHash('sha256').update(token).digest();

export const hashPassword = password => hash(password, ARGON2_OPTIONS);

/** Takes as long without a `passwordHash`, so that timing does not reveal which usernames exist. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
