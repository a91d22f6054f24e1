import {NativeModules} from 'react-native';

// The library's JavaScript runs. Methods and payloads are those of NativeAsyncStorage.ts.
const values = new Map();
NativeModules.RNAsyncStorage = {
  getValues: async (_databaseName, keys) =>
    keys.map(key => ({key, value: values.get(key) ?? null})),
  setValues: async (_databaseName, entries) =>
    entries.forEach(({key, value}) => values.set(key, value)),
  removeValues: async (_databaseName, keys) =>
    keys.forEach(key => values.delete(key)),
};
const {keyValueStorage} = require('./keyValueStorage');

test('writes, reads and removes a value', async () => {
  const {getItem, setItem, removeItem} = keyValueStorage;
  await setItem('settings', '{}');
  expect(await getItem('settings')).toBe('{}');
  await removeItem('settings');
  expect(await getItem('settings')).toBeNull();
});
