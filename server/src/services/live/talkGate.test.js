import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildPanel} from '../../../testing/routingModel.js';
import {createTalkGate} from './talkGate.js';

const CHANNEL_KEY = {id: 'channel', targetChannelIds: ['partyline0']};
const GROUP_KEY = {
  id: 'group',
  type: 'group',
  targetChannelIds: ['partyline0', 'partyline1'],
  targetUserIds: ['talent0'],
};
const LISTEN_KEY = {
  id: 'listen',
  targetChannelIds: ['partyline2'],
  canTalk: false,
};

const createGate = () =>
  createTalkGate(buildPanel('user0', [CHANNEL_KEY, GROUP_KEY, LISTEN_KEY], 5));

test('releasing a group key leaves an open member channel open', () => {
  const gate = createGate();
  gate.openKeys({keyIds: ['channel', 'group'], panelVersion: 5});
  assert.deepEqual(gate.getTargets(), {
    channelIds: ['partyline0', 'partyline1'],
    userIds: ['talent0'],
  });
  gate.closeKeys(['group']);
  assert.deepEqual(gate.getTargets(), {
    channelIds: ['partyline0'],
    userIds: [],
  });
});

for (const [description, request, code] of [
  [
    'an unknown key',
    {keyIds: ['channel', 'other'], panelVersion: 5},
    'unknown_key',
  ],
  [
    'a listen-only key',
    {keyIds: ['channel', 'listen'], panelVersion: 5},
    'forbidden',
  ],
  [
    'a version from before the connection',
    {keyIds: ['channel'], panelVersion: 4},
    'stale_panel',
  ],
  [
    'a version that the server has not seen',
    {keyIds: ['channel'], panelVersion: 6},
    'stale_panel',
  ],
]) {
  test(`a request with ${description} opens no key`, () => {
    const gate = createGate();
    assert.throws(() => gate.openKeys(request), {code});
    assert.equal(gate.isOpen(), false);
  });
}

test('an older version is refused only for keys whose targets changed after it', () => {
  const gate = createGate();
  const keys = [CHANNEL_KEY, {...GROUP_KEY, targetUserIds: ['talent1']}];
  gate.replacePanel(buildPanel('user0', keys, 6));
  gate.replacePanel(buildPanel('user0', keys, 7));
  assert.throws(() => gate.openKeys({keyIds: ['group'], panelVersion: 5}), {
    code: 'stale_panel',
  });
  gate.openKeys({keyIds: ['channel'], panelVersion: 5});
  gate.openKeys({keyIds: ['group'], panelVersion: 6});
  assert.deepEqual(gate.listOpenKeyIds(), ['channel', 'group']);
});

for (const [description, keys, expected] of [
  [
    'renames and reorders it',
    [{...GROUP_KEY, label: 'ALL'}, CHANNEL_KEY],
    true,
  ],
  ['removes it', [CHANNEL_KEY], false],
  ['removes one of its targets', [{...GROUP_KEY, targetUserIds: []}], false],
  [
    'adds a target to it',
    [{...GROUP_KEY, targetUserIds: ['talent0', 'talent1']}],
    false,
  ],
  ['clears its canTalk', [{...GROUP_KEY, canTalk: false}], false],
]) {
  test(`an open key ${expected ? 'survives' : 'is closed by'} an edit that ${description}`, () => {
    const gate = createGate();
    gate.openKeys({keyIds: ['group'], panelVersion: 5});
    assert.equal(gate.replacePanel(buildPanel('user0', keys, 6)), expected);
  });
}
