import {useTalkStore} from '../stores/talkStore';
import {useHeaderAlert} from './useHeaderAlert';

/** `isCovered` is true while the LIVE bar or the banner `alert` covers the header's title. */
export const useHeaderOverlay = () => {
  const isLive = useTalkStore(state => state.openKeyIds.length > 0);
  const alert = useHeaderAlert();
  return {isLive, alert, isCovered: isLive || alert !== null};
};
