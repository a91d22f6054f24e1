import {
  createKey,
  createPanel,
  createProgramKey,
} from '../../testing/panelFixtures';
import {getListeningKeys, reconcileKeySettings} from './keySettings';

const loadPanel = (keys, settings = {keySettings: {}}) => ({
  keySettings: reconcileKeySettings(settings, createPanel(keys)),
});

const createArmedSettings = () => {
  const {PROD} = loadPanel([createKey('PROD')]).keySettings;
  return {keySettings: {PROD: {...PROD, armed: true, volume: 0.4}}};
};

test.each([
  ['renamed', {label: 'SHOW'}, true],
  ['retargeted', {targetChannelIds: ['channel-CAMS']}, false],
  ['listen-only', {canTalk: false}, false],
])(
  'a %s key keeps its volume, and %j leaves armed %s',
  (_description, changes, armed) => {
    const {keySettings} = loadPanel(
      [createKey('NEW'), createKey('PROD', changes)],
      createArmedSettings(),
    );
    expect(keySettings.PROD).toMatchObject({armed, volume: 0.4});
    expect(keySettings.NEW).toMatchObject({
      armed: false,
      listening: true,
      volume: 1,
    });
  },
);

test('the settings of a removed key are dropped', () => {
  expect(loadPanel([], createArmedSettings()).keySettings).toEqual({});
});

test('a fifth program feed starts switched off and displaces none', () => {
  const playingKeys = ['A', 'B', 'C', 'D'].map(createProgramKey);
  const keys = [createProgramKey('FIFTH'), ...playingKeys];
  const settings = loadPanel(keys, loadPanel(playingKeys));
  expect(getListeningKeys(settings, createPanel(keys))).toEqual(playingKeys);
});
