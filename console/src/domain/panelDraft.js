import {hasSameTargets} from '@cuedial/protocol';

// The functions here compare and merge the editable content of panels: `{layout, keys}`.
// A key that has not been saved yet has a temporary `id`.

const SCALAR_KEY_FIELDS = ['label', 'type', 'talkMode', 'canTalk', 'canListen'];
const TARGET_KEY_FIELDS = ['targetChannelIds', 'targetUserId', 'targetUserIds'];

const findKey = (panel, keyId) => panel.keys.find(key => key.id === keyId);

const isSameKey = (key, otherKey) =>
  key.id === otherKey.id &&
  SCALAR_KEY_FIELDS.every(field => key[field] === otherKey[field]) &&
  hasSameTargets(key, otherKey);

export const hasSameContent = (panel, otherPanel) =>
  panel.layout === otherPanel.layout &&
  panel.keys.length === otherPanel.keys.length &&
  panel.keys.every((key, index) => isSameKey(key, otherPanel.keys[index]));

const listSharedKeys = (panel, otherPanel) =>
  panel.keys.filter(key => findKey(otherPanel, key.id));

const listExclusiveKeys = (panel, otherPanel) =>
  panel.keys.filter(key => !findKey(otherPanel, key.id));

const isReordered = (base, edited) => {
  const baseKeys = listSharedKeys(base, edited);
  return listSharedKeys(edited, base).some(
    (key, index) => key.id !== baseKeys[index].id,
  );
};

export const diffPanels = (base, edited) => ({
  addedKeys: listExclusiveKeys(edited, base),
  removedKeys: listExclusiveKeys(base, edited),
  changedKeys: listSharedKeys(edited, base).filter(
    key => !isSameKey(key, findKey(base, key.id)),
  ),
  isReordered: isReordered(base, edited),
  isLayoutChanged: base.layout !== edited.layout,
});

const mergeKeyFields = (baseKey, localKey, remoteKey) => {
  // The fields of keys of different types do not combine into a valid key.
  if (localKey.type !== baseKey.type || remoteKey.type !== baseKey.type) {
    return localKey;
  }
  const localFields = [
    ...SCALAR_KEY_FIELDS.filter(field => localKey[field] !== baseKey[field]),
    ...(hasSameTargets(localKey, baseKey) ? [] : TARGET_KEY_FIELDS),
  ];
  return {
    ...remoteKey,
    ...Object.fromEntries(localFields.map(field => [field, localKey[field]])),
  };
};

/** An argument or result is undefined where that version of the panel lacks the key. */
const mergeKey = (baseKey, localKey, remoteKey) => {
  if (!baseKey) {
    return localKey ?? remoteKey;
  }
  if (localKey && isSameKey(localKey, baseKey)) {
    return remoteKey;
  }
  return localKey && remoteKey
    ? mergeKeyFields(baseKey, localKey, remoteKey)
    : localKey;
};

/** Returns the key ids of `primary`, with each further id of `secondary` before its successor. */
const mergeKeyOrder = (primary, secondary) => {
  const keyIds = primary.keys.map(key => key.id);
  let successorIndex = keyIds.length;
  for (const {id} of secondary.keys.toReversed()) {
    if (keyIds.includes(id)) {
      successorIndex = keyIds.indexOf(id);
    } else {
      keyIds.splice(successorIndex, 0, id);
    }
  }
  return keyIds;
};

/** Three-way merge of two edits of `base`. Where both changed the same value, `local` wins. */
export const mergePanels = ({base, local, remote}) => {
  const keyIds = isReordered(base, local)
    ? mergeKeyOrder(local, remote)
    : mergeKeyOrder(remote, local);
  return {
    layout: local.layout === base.layout ? remote.layout : local.layout,
    keys: keyIds
      .map(keyId =>
        mergeKey(...[base, local, remote].map(panel => findKey(panel, keyId))),
      )
      .filter(Boolean),
  };
};

export const moveKey = (keys, fromIndex, toIndex) =>
  keys.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, keys[fromIndex]);

export const upsertKey = (keys, newKey) => {
  const index = keys.findIndex(key => key.id === newKey.id);
  return index === -1 ? [...keys, newKey] : keys.with(index, newKey);
};

/** Returns the request body that replaces `savedPanel` with `draft`, without temporary key ids. */
export const createPanelUpdate = (draft, savedPanel) => ({
  layout: draft.layout,
  version: savedPanel.version,
  keys: draft.keys.map(key => ({...key, id: findKey(savedPanel, key.id)?.id})),
});
