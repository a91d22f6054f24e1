import fc from 'fast-check';
import {parseServerAddress} from './serverAddress';

const getSecureOrigins = text =>
  parseServerAddress(text)
    .filter(({isSecure}) => isSecure)
    .map(({origin}) => origin);

test.each([
  ['  Intercom.Example.com\n', ['https://intercom.example.com']],
  [
    'HTTPS://intercom.example.com:443/console/?a=1#b',
    ['https://intercom.example.com'],
  ],
  [
    'wss://intercom.example.com:8443/socket.io',
    ['https://intercom.example.com:8443'],
  ],
  ['https:/studio', ['https://studio']],
  ['studio：８４４３', ['https://studio:8443']],
  ['192.168.1.20:3000/', ['https://192.168.1.20:3000']],
  ['[FD00::20]:3000', ['https://[fd00::20]:3000']],
  ['fd00::20', ['https://[fd00::20]']],
  ['localhost:3000', ['https://localhost:3000', 'http://localhost:3000']],
  ['ws://127.0.0.1:3000', ['http://127.0.0.1:3000']],
  ['http://[::1]:3000', ['http://[::1]:3000']],
  ['http://192.168.1.20', []],
  ['http://localhost.example.com', []],
  ['http://127.0.0.1@example.com', []],
])('%j has the secure origins %j', (text, expected) => {
  expect(getSecureOrigins(text)).toEqual(expected);
});

test.each([
  '',
  '   ',
  'not an address',
  'ftp://studio',
  'studio:99999',
  'https://',
])('%j is not an address', text =>
  expect(parseServerAddress(text)).toEqual([]),
);

test('any text parses to origins that parse to themselves', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl()), text => {
      for (const candidate of parseServerAddress(text)) {
        expect(parseServerAddress(candidate.origin)).toEqual([candidate]);
      }
    }),
    {seed: 1, numRuns: 300},
  );
});
