import {
  canContinueTalk,
  ErrorCode,
  getTargetUserIds,
  hasSameTargets,
  ProtocolError,
  REPLY_KEY_ID,
} from '@cuedial/protocol';

/** Returns the key `keyId` of `panel`, or throws `unknown_key`. */
export const requireKey = (panel, keyId) => {
  const key = panel.keys.find(({id}) => id === keyId);
  if (!key) {
    throw new ProtocolError(
      ErrorCode.UNKNOWN_KEY,
      'This key is not on your panel',
    );
  }
  return key;
};

/** The open keys of one connection, checked against the server's own copy of the panel. */
export const createTalkGate = initialPanel => {
  let panel = initialPanel;
  // The history before `initialPanel` is unknown, so every earlier version counts as stale.
  let targetVersionsByKeyId = new Map(
    panel.keys.map(key => [key.id, panel.version]),
  );
  const openKeysById = new Map();

  const resolvePanelKey = (keyId, panelVersion) => {
    const key = requireKey(panel, keyId);
    if (!key.canTalk || key.type === 'program') {
      throw new ProtocolError(ErrorCode.FORBIDDEN, 'This key is listen-only');
    }
    if (
      panelVersion < targetVersionsByKeyId.get(keyId) ||
      panelVersion > panel.version
    ) {
      throw new ProtocolError(
        ErrorCode.STALE_PANEL,
        'This key was changed by an administrator',
      );
    }
    return key;
  };

  return {
    getPanel: () => panel,
    isOpen: () => openKeysById.size > 0,
    listOpenKeyIds: () => [...openKeysById.keys()],

    /** Opens all of `keyIds`, or throws and opens none. The caller authorizes `replyUserId`. */
    openKeys({keyIds, panelVersion, replyUserId}) {
      const keys = keyIds.map(id =>
        id === REPLY_KEY_ID
          ? {id, targetChannelIds: [], targetUserId: replyUserId}
          : resolvePanelKey(id, panelVersion),
      );
      keys.forEach(key => openKeysById.set(key.id, key));
    },

    closeKeys(keyIds) {
      keyIds.forEach(keyId => openKeysById.delete(keyId));
    },

    /** Returns the channels and users that the open keys reach, each once. */
    getTargets() {
      const keys = [...openKeysById.values()];
      return {
        channelIds: [...new Set(keys.flatMap(key => key.targetChannelIds))],
        userIds: [...new Set(keys.flatMap(getTargetUserIds))],
      };
    },

    /** Replaces the panel. Returns false if an open key cannot continue on `nextPanel`. */
    replacePanel(nextPanel) {
      const findKey = ({keys}, keyId) => keys.find(({id}) => id === keyId);
      const getTargetVersion = key => {
        const previousKey = findKey(panel, key.id);
        return previousKey && hasSameTargets(previousKey, key)
          ? targetVersionsByKeyId.get(key.id)
          : nextPanel.version;
      };
      targetVersionsByKeyId = new Map(
        nextPanel.keys.map(key => [key.id, getTargetVersion(key)]),
      );
      panel = nextPanel;
      return [...openKeysById.values()].every(
        key =>
          key.id === REPLY_KEY_ID ||
          canContinueTalk(key, findKey(panel, key.id)),
      );
    },
  };
};
