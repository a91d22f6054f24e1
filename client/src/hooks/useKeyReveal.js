import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {usePanelStore} from '../stores/panelStore';
import {useServices} from './useServices';

const HIGHLIGHT_DURATION_MS = 2500;

/** Calls `revealKey(index)` for the key of `panel.focusKey`, and clears the focus afterwards. */
export const useKeyReveal = (keys, revealKey) => {
  const {panel: panelService} = useServices();
  const keyIndex = usePanelStore(state =>
    keys.findIndex(key => key.id === state.focusedKeyId),
  );

  useFocusEffect(
    useCallback(() => {
      if (keyIndex < 0) {
        return undefined;
      }
      revealKey(keyIndex);
      const timer = setTimeout(
        () => panelService.focusKey(null),
        HIGHLIGHT_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }, [keyIndex, panelService, revealKey]),
  );
};
