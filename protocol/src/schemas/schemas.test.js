import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  keyInputSchema,
  loginRequestSchema,
  messageBodySchema,
  userUpdateSchema,
} from '../index.js';

const getFirstIssue = (schema, value) =>
  schema.safeParse(value).error?.issues[0];

test('a username ignores case and surrounding spaces, and a password keeps both', () => {
  const request = loginRequestSchema.parse({
    username: ' \u00a0Régie ',
    password: ' Pass word ',
  });
  assert.deepEqual(request, {
    username: 'régie',
    password: ' Pass word ',
    client: 'app',
  });
});

test('the message limit counts code points, not UTF-16 units', () => {
  assert.equal(getFirstIssue(messageBodySchema, '🎬'.repeat(1000)), undefined);
  assert.match(
    getFirstIssue(messageBodySchema, 'a'.repeat(1001)).message,
    /at most 1,000/,
  );
});

test('text that PostgreSQL cannot store is refused', () => {
  for (const body of ['a\u0000b', 'a\ud83c']) {
    assert.match(
      getFirstIssue(messageBodySchema, body).message,
      /cannot be stored/,
    );
  }
});

test('a partial user update gains no default values', () => {
  assert.deepEqual(userUpdateSchema.parse({displayName: 'Host'}), {
    displayName: 'Host',
  });
});

test('a key whose targets do not fit its type names the field at fault', () => {
  const id = randomUUID();
  const cases = [
    [{type: 'channel'}, 'targetChannelIds'],
    [
      {type: 'channel', targetChannelIds: [id, randomUUID()]},
      'targetChannelIds',
    ],
    [{type: 'group'}, 'targetChannelIds'],
    [{type: 'group', targetUserId: id}, 'targetUserId'],
    [{type: 'direct', targetChannelIds: [id]}, 'targetUserId'],
    [{type: 'program', targetChannelIds: [id], canTalk: true}, 'canTalk'],
  ];
  for (const [key, expectedField] of cases) {
    assert.deepEqual(
      getFirstIssue(keyInputSchema, {label: 'KEY', ...key}).path,
      [expectedField],
    );
  }
});

test('an oversized name or password is refused without being normalized', context => {
  const {mock} = context.mock.method(String.prototype, 'normalize');
  const text = '\u0301\u0316'.repeat(5000);
  const {error} = loginRequestSchema.safeParse({
    username: text,
    password: text,
  });
  assert.deepEqual(
    error.issues.map(issue => issue.message),
    [
      'Username can have at most 64 characters',
      'Password can have at most 256 characters',
    ],
  );
  assert.equal(mock.callCount(), 0);
});
