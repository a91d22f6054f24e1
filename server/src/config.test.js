import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {loadConfig} from './config.js';

const DATABASE_URL = 'postgres://cuedial@127.0.0.1/cuedial';

test('defaults keep a server without TLS on loopback', () => {
  assert.deepEqual(loadConfig({DATABASE_URL, PORT: '', HOST: ' '}), {
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 3000,
    tls: null,
    trustProxy: false,
    recordingsDirectory: path.resolve('recordings'),
    logLevel: 'info',
    media: {port: 40000, bindAddress: '127.0.0.1', announcedAddresses: []},
  });
});

test('settings are accepted with spaces and in either letter case', () => {
  const config = loadConfig({
    DATABASE_URL,
    HOST: 'localhost',
    PORT: ' 8443 ',
    TRUST_PROXY: '127.0.0.1, 10.0.0.0/8',
    MEDIA_ANNOUNCED_ADDRESSES: '192.0.2.10 , 2001:db8::1,',
    LOG_LEVEL: 'WARN',
  });
  assert.equal(config.media.bindAddress, '127.0.0.1');
  assert.equal(config.port, 8443);
  assert.deepEqual(config.trustProxy, ['127.0.0.1', '10.0.0.0/8']);
  assert.deepEqual(config.media.announcedAddresses, [
    '192.0.2.10',
    '2001:db8::1',
  ]);
  assert.equal(config.logLevel, 'warn');
  assert.equal(
    loadConfig({DATABASE_URL, TRUST_PROXY: 'False'}).trustProxy,
    false,
  );
});

test('an invalid setting is named at the start of a one-line error', () => {
  for (const [name, value] of [
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://127.0.0.1/cuedial'],
    ['HOST', 'not an address'],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['MEDIA_PORT', '1.5'],
    ['MEDIA_BIND_ADDRESS', '300.0.0.1'],
    ['MEDIA_ANNOUNCED_ADDRESSES', '192.0.2.10,example.com'],
    ['TRUST_PROXY', 'sometimes'],
    ['LOG_LEVEL', 'loud'],
    ['TLS_CERT_FILE', 'missing.pem'],
    ['TLS_CERT_FILE', fileURLToPath(import.meta.url)],
  ]) {
    assert.throws(() => loadConfig({DATABASE_URL, [name]: value}), {
      message: new RegExp(`^${name} must be .+$`),
    });
  }
  assert.throws(() => loadConfig({DATABASE_URL, TLS_KEY_FILE: 'key.pem'}), {
    message: /^TLS_CERT_FILE must be set/,
  });
});
