import {ServerEvent, SlotKind} from '@cuedial/protocol';
import {getSlotGain} from '../../domain/gain';
import {useAudioStore} from '../../stores/audioStore';
import {usePanelStore} from '../../stores/panelStore';
import {useSettingsStore} from '../../stores/settingsStore';

/** Sets the gain of each slot's output from the slot assignments, local levels and ducking. */
export const createMixerService = ({realtime}) => {
  let outputs = [];
  let slots = [];
  let subscriptions = [];

  const applyGains = () => {
    const {panel, duckDb} = usePanelStore.getState();
    const {isInterrupted, isOutputMuted} = useAudioStore.getState();
    const gainContext = {panel, duckDb, settings: useSettingsStore.getState()};
    outputs.forEach((output, index) => {
      const slot = slots[index];
      if (!slot || isInterrupted || isOutputMuted) {
        output.setGain(0);
      } else if (slot.kind === SlotKind.PROGRAM) {
        output.rampGain(getSlotGain(slot, gainContext));
      } else {
        // A ramp would soften the talker's first syllable.
        output.setGain(getSlotGain(slot, gainContext));
      }
    });
  };

  const setSlots = nextSlots => {
    slots = nextSlots;
    applyGains();
  };

  const setDuckDb = duckDb => usePanelStore.setState({duckDb});

  const handleDisconnect = () => {
    setSlots([]);
    setDuckDb(null);
  };

  return {
    setOutputs(nextOutputs) {
      outputs = nextOutputs;
      applyGains();
    },

    /** Resolves to `{keyIds, level}` for each slot with a source. `level` is a linear peak. */
    readSlotLevels: () =>
      Promise.all(
        slots
          .filter(({index, sourceId}) => sourceId && outputs[index])
          .map(async ({index, keyIds}) => ({
            keyIds,
            level: await outputs[index].getLevel(),
          })),
      ),

    start() {
      subscriptions = [
        realtime.subscribe(ServerEvent.MEDIA_SLOTS, update =>
          setSlots(update.slots),
        ),
        realtime.subscribe(ServerEvent.DUCK_START, ({duckDb}) =>
          setDuckDb(duckDb),
        ),
        realtime.subscribe(ServerEvent.DUCK_STOP, () => setDuckDb(null)),
        realtime.subscribe('disconnect', handleDisconnect),
        ...[usePanelStore, useSettingsStore, useAudioStore].map(store =>
          store.subscribe(applyGains),
        ),
      ];
    },

    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
};
