import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compareNames, foldName} from './names.js';

test('names that differ only in case or width fold to the same text', () => {
  for (const [name, otherName] of [
    ['PROD', 'prod'],
    ['РЕЖИССЁР', 'режиссёр'],
    ['ΗΧΟΣ', 'ηχοσ'],
    ['STRASSE', 'Straße'],
    ['STRAẞE', 'strasse'],
    ['IŞIK', 'ışık'],
    ['İZMİR', 'izmir'],
    ['ＣＡＭ１', 'cam1'],
    ['ｶﾒﾗ', 'カメラ'],
    ['RE\u0301GIE', 'régie'],
  ]) {
    assert.equal(foldName(name), foldName(otherName));
  }
});

test('accents and emoji keep names distinct', () => {
  assert.notEqual(foldName('régie'), foldName('regie'));
  assert.notEqual(foldName('🎥'), foldName('🎬'));
});

test('numbers in names sort by value', () => {
  assert.deepEqual(['Camera 10', 'camera 2', 'Audio'].sort(compareNames), [
    'Audio',
    'camera 2',
    'Camera 10',
  ]);
});
