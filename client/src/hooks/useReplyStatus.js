import {REPLY_KEY_ID} from '@cuedial/protocol';
import {usePanelStore} from '../stores/panelStore';
import {usePresenceStore} from '../stores/presenceStore';
import {useTalkStore} from '../stores/talkStore';
import {useTalkBlocker} from './useTalkBlocker';
import {useUserNames} from './useUserNames';

/** `targetName` is empty until someone has talked directly to the user. */
export const useReplyStatus = () => {
  const isOpen = useTalkStore(state => state.openKeyIds.includes(REPLY_KEY_ID));
  const heldUserId = useTalkStore(
    state => state.holds[REPLY_KEY_ID]?.replyUserId,
  );
  const targetUserId = usePanelStore(state => heldUserId ?? state.replyUserId);
  const tally = usePanelStore(state => state.tallyByKeyId[REPLY_KEY_ID]);
  const targetName = useUserNames(targetUserId ? [targetUserId] : []);
  const talkerNames = useUserNames(tally?.talkerIds);
  const isTargetOnline = usePresenceStore(
    ({usersById}) => usersById[targetUserId]?.online,
  );
  const blocker = useTalkBlocker();
  const unavailableReason =
    blocker ?? (targetName ? null : 'No one to reply to yet');
  return {
    isOpen,
    unavailableReason,
    isTargetOffline: unavailableReason === null && !isTargetOnline,
    targetName,
    talkerNames,
    talkerCount: tally?.talkerIds.length ?? 0,
  };
};
