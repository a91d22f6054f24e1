import {useMemo} from 'react';
import {DialHalf, getSegmentShape} from '../domain/dialGeometry';
import {getKeyTraits} from '../domain/keyStatus';
import {useServices} from './useServices';

/**
 * Returns `{id, half, index, shape, panelKey, onPress, onLongPress}` for every segment of `dial`.
 * An unused segment has no `panelKey`, and an inert one has no handlers.
 */
export const useDialSegments = ({dial, panel, keys, onSelectKey}) => {
  const {panel: panelService, calls} = useServices();

  return useMemo(() => {
    const getHandlers = (half, key) => {
      const {canTalk, canCall, hasListenControls} = getKeyTraits(key, panel);
      if (half === DialHalf.TALK) {
        return (
          canCall && {
            onPress: () =>
              canTalk
                ? panelService.toggleArmed(key.id)
                : calls.showCallHint(key),
            onLongPress: () => calls.sendCall(key.id),
          }
        );
      }
      return (
        hasListenControls && {
          onPress: () => {
            panelService.toggleListening(key.id);
            onSelectKey(key.id);
          },
          onLongPress: () => onSelectKey(key.id),
        }
      );
    };

    return Object.values(DialHalf).flatMap(half =>
      Array.from({length: dial.segmentCount}, (_, index) => ({
        id: `${half}:${keys[index]?.id ?? index}`,
        half,
        index,
        shape: getSegmentShape(dial, {half, index}),
        panelKey: keys[index],
        ...(keys[index] && getHandlers(half, keys[index])),
      })),
    );
  }, [calls, dial, keys, onSelectKey, panel, panelService]);
};
