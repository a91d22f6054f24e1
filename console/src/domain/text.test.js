import assert from 'node:assert/strict';
import {test} from 'node:test';
import {filterUsers, getInitials, sortByText} from './text.js';

const users = [
  {displayName: 'Caméra 10', username: 'jib'},
  {displayName: 'Caméra 2', username: 'handheld'},
  {displayName: 'Режиссёр', username: 'director'},
];

const listUsernames = records => records.map(user => user.username);

test('search ignores case, accents, spaces and word order in any script', () => {
  for (const [searchText, expectedUsernames] of [
    ['  2 CAMERA ', ['handheld']],
    ['режиссер', ['director']],
    ['JIB', ['jib']],
    ['.*', []],
    ['', ['jib', 'handheld', 'director']],
  ]) {
    assert.deepEqual(
      listUsernames(filterUsers(users, searchText)),
      expectedUsernames,
    );
  }
});

test('numbers in names sort by value', () => {
  assert.deepEqual(
    listUsernames(sortByText(users.slice(0, 2), 'displayName')),
    ['handheld', 'jib'],
  );
});

test('initials keep an emoji sequence whole', () => {
  assert.equal(getInitials('👩‍🎤 lead vocal'), '👩‍🎤L');
});
