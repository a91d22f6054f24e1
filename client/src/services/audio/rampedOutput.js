import {getRampGain} from '../../domain/gain';

const RAMP_STEP_MS = 5;

/** Adds gain ramps to a platform output, whose own `setGain` is a step. */
export const createRampedOutput = output => {
  let currentGain = 0;
  let targetGain = 0;
  let rampTimer = null;

  const applyGain = gain => {
    if (gain !== currentGain) {
      currentGain = gain;
      output.setGain(gain);
    }
    if (gain === targetGain) {
      clearInterval(rampTimer);
    }
  };

  return {
    getLevel: () => output.getLevel(),

    setGain(gain) {
      targetGain = gain;
      applyGain(gain);
    },

    rampGain(gain) {
      if (gain === targetGain) {
        return;
      }
      targetGain = gain;
      const ramp = {
        fromGain: currentGain,
        toGain: gain,
        startedAtMs: performance.now(),
      };
      clearInterval(rampTimer);
      rampTimer = setInterval(
        () => applyGain(getRampGain(ramp, performance.now())),
        RAMP_STEP_MS,
      );
    },

    close() {
      clearInterval(rampTimer);
      output.close();
    },
  };
};
