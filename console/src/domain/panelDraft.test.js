import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  createPanelUpdate,
  hasSameContent,
  mergePanels,
  moveKey,
} from './panelDraft.js';

const createKey = (id, fields) => ({
  id,
  label: id,
  type: 'channel',
  targetChannelIds: [id],
  targetUserId: null,
  targetUserIds: [],
  talkMode: 'both',
  canTalk: true,
  canListen: true,
  ...fields,
});

const createPanel = (keys, layout = 'dial') => ({layout, keys});

const [prod, cams, sound, light] = ['PROD', 'CAMS', 'SOUND', 'LIGHT'].map(id =>
  createKey(id),
);
const base = createPanel([prod, cams]);

const mergeKeys = (localKeys, remoteKeys) =>
  mergePanels({
    base,
    local: createPanel(localKeys),
    remote: createPanel(remoteKeys),
  }).keys;

test('a merge keeps the additions and removals of both edits', () => {
  assert.deepEqual(mergeKeys([prod, sound], [cams, light]), [light, sound]);
});

test('a merge combines different fields of a key, and prefers the local value of the same field', () => {
  const localKey = {...prod, label: 'LOCAL', targetChannelIds: ['SOUND']};
  const remoteKey = {...prod, label: 'REMOTE', canTalk: false};
  assert.deepEqual(mergeKeys([localKey], [remoteKey]), [
    {...localKey, canTalk: false},
  ]);
});

test('a merge does not mix the fields of different key types', () => {
  const localKey = {...prod, targetChannelIds: ['SOUND']};
  const remoteKey = {
    ...prod,
    type: 'direct',
    targetChannelIds: [],
    targetUserId: 'host',
  };
  assert.deepEqual(mergeKeys([localKey], [remoteKey]), [localKey]);
});

test('a merge takes the remote order unless the local edit reordered too', () => {
  assert.deepEqual(mergeKeys([prod, cams, sound], [cams, prod]), [
    cams,
    prod,
    sound,
  ]);
  assert.deepEqual(mergeKeys([cams, prod], [prod, cams, light]), [
    cams,
    prod,
    light,
  ]);
});

test('an edited key that was removed remotely is saved as a new key', () => {
  const remote = {...createPanel([cams]), version: 7};
  const local = createPanel([{...prod, label: 'EDITED'}, cams]);
  const update = createPanelUpdate(mergePanels({base, local, remote}), remote);
  assert.equal(update.version, 7);
  assert.deepEqual(
    update.keys.map(key => [key.id, key.label]),
    [
      [undefined, 'EDITED'],
      ['CAMS', 'CAMS'],
    ],
  );
});

test('merging with an unchanged panel returns the other edit', () => {
  const panelArbitrary = fc.record({
    layout: fc.constantFrom('dial', 'grid'),
    keys: fc.uniqueArray(
      fc
        .record({
          id: fc.constantFrom('a', 'b', 'c', 'd'),
          label: fc.constantFrom('ONE', 'TWO'),
          type: fc.constantFrom('channel', 'group'),
          canTalk: fc.boolean(),
        })
        .map(fields => createKey(fields.id, fields)),
      {selector: key => key.id},
    ),
  });
  fc.assert(
    fc.property(panelArbitrary, panelArbitrary, (original, edited) =>
      [
        {local: edited, remote: original},
        {local: original, remote: edited},
      ].every(edits =>
        hasSameContent(mergePanels({base: original, ...edits}), edited),
      ),
    ),
    {seed: 1, numRuns: 500},
  );
});

test('moveKey puts the key at toIndex in either direction', () => {
  assert.deepEqual(moveKey([prod, cams, sound], 0, 2), [cams, sound, prod]);
  assert.deepEqual(moveKey([prod, cams, sound], 2, 1), [prod, sound, cams]);
});
