import {useShallow} from 'zustand/react/shallow';
import {getKeySettings} from '../domain/keySettings';
import {
  findOpenGroupKey,
  getKeyTraits,
  getTalkerIds,
  isBlockedByFeedLimit,
} from '../domain/keyStatus';
import {isProgramKey} from '../domain/panelRules';
import {useCallStore} from '../stores/callStore';
import {usePanelStore} from '../stores/panelStore';
import {usePresenceStore} from '../stores/presenceStore';
import {useSessionStore} from '../stores/sessionStore';
import {useSettingsStore} from '../stores/settingsStore';
import {useTalkStore} from '../stores/talkStore';
import {useUserNames} from './useUserNames';

/** Returns the state of `key`. Every selector is narrow, so other keys' changes cause no render. */
export const useKeyStatus = (key, panel) => {
  const talkStatus = useTalkStore(
    useShallow(({openKeyIds, latchedIds}) => ({
      isOpen: openKeyIds.includes(key.id),
      isLatched: latchedIds.includes(key.id),
      openGroupLabel: findOpenGroupKey(key, panel, openKeyIds)?.label,
    })),
  );
  const settingsStatus = useSettingsStore(
    useShallow(settings => ({
      isArmed: getKeySettings(settings, key.id).armed,
      isListening: getKeySettings(settings, key.id).listening,
      isBlockedByFeedLimit: isBlockedByFeedLimit(key, panel, settings),
    })),
  );
  const tally = usePanelStore(state => state.tallyByKeyId[key.id]);
  const duckDb = usePanelStore(state =>
    isProgramKey(key) ? state.duckDb : null,
  );
  const call = useCallStore(state => state.callsByKeyId[key.id]);
  const isTargetOnline = usePresenceStore(
    ({usersById}) => usersById[key.targetUserId]?.online,
  );
  // Presence and signal state are unknown while the socket is down.
  const isConnected = useSessionStore(session => session.isSocketConnected);
  const talkerNames = useUserNames(getTalkerIds(key, tally));
  const callerName = useUserNames(call && [call.fromUserId]);

  return {
    ...getKeyTraits(key, panel),
    ...talkStatus,
    ...settingsStatus,
    isTargetOnline: isConnected && isTargetOnline === true,
    isTargetOffline: isConnected && isTargetOnline === false,
    isIfbInUse: Boolean(tally?.ifbInUse),
    isSignalMissing: isConnected && isProgramKey(key) && !tally?.hasSignal,
    duckDb,
    talkerNames,
    callerName,
  };
};
