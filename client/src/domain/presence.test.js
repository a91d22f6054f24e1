import {getInitials, sortUsers} from './presence';

test.each([
  ['Director', 'D'],
  ['camera 2', 'C2'],
  ['🎥 Jib (north) operator', 'JO'],
  ['מפיקה ראשית', 'מר'],
  ['𠮷田', '𠮷'],
  ['🎤', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('online users come first, and numbers in names sort by value', () => {
  const users = [
    {displayName: 'Audio', online: false},
    {displayName: 'Camera 10', online: true, talking: true},
    {displayName: 'camera 2', online: true},
  ];
  expect(sortUsers(users).map(user => user.displayName)).toEqual([
    'camera 2',
    'Camera 10',
    'Audio',
  ]);
});
